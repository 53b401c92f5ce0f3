import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { Button } from "../buttons/Button";
import { BottomBar, Screen, useKeyboardOverlap, type ScreenProps } from "../screens/Screen";
import type { FormSubmission } from "./useFormSubmission";

/** Clears the submit bar and the focused field's error message. */
const FOCUSED_FIELD_OFFSET = 120;

interface FormScreenProps extends ScreenProps {
  submitLabel: string;
  submission: FormSubmission;
  /** Shown before the submit button, above the keyboard. */
  accessory?: ReactNode;
}

/** The submit button's test id is `form-submit`. */
export function FormScreen({
  submitLabel,
  submission,
  accessory,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  const keyboardOverlap = useKeyboardOverlap();
  return (
    <Screen isModal {...screenProps}>
      <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} keyboardShouldPersistTaps="handled">
        <View className="gap-3.5 px-gutter pb-24 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
        <BottomBar>
          {accessory}
          <Button
            testID="form-submit"
            title={submitLabel}
            isLoading={submission.isSaving}
            onPress={submission.submit}
            className="flex-1"
          />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
