/* global jest */
require("react-native-gesture-handler/jestSetup");

// Babel inlines this variable, except in the precompiled files that jest.config.js lists.
process.env.EXPO_OS = require("react-native").Platform.OS;

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;
// React reads this clock for each component that it renders, and the preset's mock records every call.
performance.now = Date.now;

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
// The router's testing library loads reanimated's mock, and reorderable lists need hooks that the mock omits.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
