import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { createTestServices } from "@dev/testing/services";
import "@/i18n";
import { ServicesContext } from "@/services";

import { Sheet } from "./Sheet";

async function renderSheet(onClose) {
  const services = await createTestServices();
  render(<Sheet title="Delete trip?" onClose={onClose} />, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          {children}
        </SafeAreaInsetsContext>
      </ServicesContext>
    ),
  });
  await act(async () => {});
  return services;
}

jest.useFakeTimers();

test("closes without a result on VoiceOver's escape gesture", async () => {
  const onClose = jest.fn();
  await renderSheet(onClose);

  fireEvent(screen.getByTestId("sheet"), "accessibilityEscape", { nativeEvent: {} });

  expect(onClose.mock.calls).toEqual([[]]);
});

test("closes without a result on Android's back button", async () => {
  const onClose = jest.fn();
  const { interceptBackButton } = await renderSheet(onClose);
  const [pressBackButton] = interceptBackButton.mock.lastCall;

  pressBackButton();

  expect(onClose.mock.calls).toEqual([[]]);
});

test("keeps its back button subscription when onClose changes", async () => {
  const { interceptBackButton } = await renderSheet(jest.fn());

  screen.rerender(<Sheet title="Delete trip?" onClose={jest.fn()} />);

  expect(interceptBackButton).toHaveBeenCalledTimes(1);
});
