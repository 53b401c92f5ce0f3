import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { Button } from "../buttons/Button";
import { useDoubleTapGuard } from "../overlays/DoubleTapGuard";
import { BottomBar, Screen, useKeyboardOverlap, type ScreenProps } from "../screens/Screen";

/** Clears the submit bar and the focused field's error message. */
const FOCUSED_FIELD_OFFSET = 120;

export interface FormSubmission {
  submit(): void;
  isSaving: boolean;
}

export function SubmitButton({ title, submit, isSaving }: FormSubmission & { title: string }): ReactNode {
  return (
    <Button testID="form-submit" title={title} isLoading={isSaving} onPress={submit} className="flex-1" />
  );
}

interface FormScreenProps extends ScreenProps {
  /** A `SaveButton` or a `SubmitButton`. */
  submitButton: ReactNode;
  /** Shown before the submit button, above the keyboard. */
  accessory?: ReactNode;
}

export function FormScreen({
  submitButton,
  accessory,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  const keyboardOverlap = useKeyboardOverlap();
  useDoubleTapGuard();
  return (
    <Screen isModal {...screenProps}>
      <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} keyboardShouldPersistTaps="handled">
        <View className="gap-3.5 px-gutter pb-24 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
        <BottomBar>
          {accessory}
          {submitButton}
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
