/* global jest */
require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
// The router's testing library loads reanimated's mock, and reorderable lists need hooks that the mock omits.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
