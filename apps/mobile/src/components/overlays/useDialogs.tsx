import { t } from "i18next";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { CURRENCIES } from "@/domain/money";
import { memoizePerServices, useServices, type DateTimePickerProps, type Services } from "@/services";

import { Flag } from "../display/Flag";
import { ConfirmSheet, type ConfirmOptions } from "./ConfirmSheet";
import { MenuSheet, type MenuAction, type MenuOptions } from "./MenuSheet";
import { OptionSheet, type SelectOptions } from "./OptionSheet";
import { getOverlayStore, type Toast } from "./overlay-store";
import { PromptSheet, type PromptOptions } from "./PromptSheet";

/** Each promise resolves when its sheet closes; a dismissed sheet gives undefined. */
export interface Dialogs {
  /** The element renders once, outside the calling screen: it keeps its own state and has no route context. */
  openOverlay<Result>(render: (close: (result?: Result) => void) => ReactNode): Promise<Result | undefined>;
  showMenu(options: MenuOptions): Promise<void>;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  promptText(options: PromptOptions): Promise<string | undefined>;
  selectOption<Value extends string>(options: SelectOptions<Value>): Promise<Value | undefined>;
  selectCurrency(selectedCode: string): Promise<string | undefined>;
  pickDateTime(options: Pick<DateTimePickerProps, "mode" | "title" | "value">): Promise<string | undefined>;
  showToast(message: string, action?: Toast["action"]): void;
  showUndoToast(deletedName: string, undoDelete: () => void): void;
}

function createDialogs(services: Services): Dialogs {
  const store = getOverlayStore(services);

  const openOverlay: Dialogs["openOverlay"] = (render) =>
    new Promise((resolve) => {
      const id = services.createId();
      const element = render((result) => {
        store.setState(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) }));
        resolve(result);
      });
      Keyboard.dismiss();
      // A toast would cover the sheet's rows.
      store.setState(({ overlays }) => ({ overlays: [...overlays, { id, element }], toast: null }));
    });
  const selectOption: Dialogs["selectOption"] = (options) =>
    openOverlay((close) => <OptionSheet {...options} onClose={close} />);
  const showToast: Dialogs["showToast"] = (message, action) => store.setState({ toast: { message, action } });

  return {
    openOverlay,
    selectOption,
    showToast,
    async showMenu(options) {
      const action = await openOverlay<MenuAction>((close) => <MenuSheet {...options} onClose={close} />);
      await action?.onPress();
    },
    confirmAction: async (options) =>
      (await openOverlay<boolean>((close) => <ConfirmSheet {...options} onClose={close} />)) ?? false,
    promptText: (options) => openOverlay((close) => <PromptSheet {...options} onClose={close} />),
    selectCurrency: (selectedValue) =>
      selectOption({
        title: t("common.currencyPicker.title"),
        searchLabel: t("common.currencyPicker.search"),
        selectedValue,
        options: CURRENCIES.map(({ code, name, flagCountry }) => ({
          value: code,
          label: code,
          description: name,
          leading: <Flag country={flagCountry} width={30} />,
        })),
      }),
    pickDateTime: (options) =>
      openOverlay((close) => (
        <services.DateTimePicker {...options} onConfirm={close} onCancel={() => close()} />
      )),
    showUndoToast: (name, undoDelete) =>
      showToast(t("common.deleted", { name }), { label: t("common.undo"), onPress: undoDelete }),
  };
}

const getDialogs = memoizePerServices(createDialogs);

export function useDialogs(): Dialogs {
  return getDialogs(useServices());
}
