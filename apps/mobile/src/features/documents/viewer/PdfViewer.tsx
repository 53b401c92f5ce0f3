import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Badge, Button, Sheet, TextField, useDialogs } from "@/components";
import { useServices, type PdfErrorCode } from "@/services";

import { FileProblem } from "./FileProblem";

function PasswordSheet({ onClose }: { onClose(password?: string): void }): ReactNode {
  const [password, setPassword] = useState("");
  return (
    <Sheet
      title={t("documents.viewer.enterPassword")}
      onClose={onClose}
      footer={
        <Button testID="pdf-password-submit" title={t("documents.open")} onPress={() => onClose(password)} />
      }
    >
      <TextField
        testID="pdf-password"
        label={t("documents.viewer.password")}
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onClose(password)}
      />
    </Sheet>
  );
}

export function PdfViewer({ uri }: { uri: string }): ReactNode {
  const { PdfView } = useServices();
  const dialogs = useDialogs();
  const [{ pageIndex, pageCount }, setPosition] = useState({ pageIndex: 0, pageCount: 0 });
  const [errorCode, setErrorCode] = useState<PdfErrorCode | null>(null);
  const [password, setPassword] = useState<string>();

  async function promptPassword(): Promise<void> {
    const text = await dialogs.openOverlay<string>((close) => <PasswordSheet onClose={close} />);
    if (!text) return;
    setPassword(text);
    setErrorCode(null);
  }

  if (errorCode === "damaged") return <FileProblem code={errorCode} />;
  if (errorCode === "passwordRequired")
    return (
      <FileProblem code={errorCode} message={password && t("documents.viewer.wrongPassword")}>
        <Button
          testID="enter-password"
          title={t("documents.viewer.enterPassword")}
          icon="key-outline"
          onPress={promptPassword}
        />
      </FileProblem>
    );
  return (
    <View className="flex-1 bg-inset">
      <PdfView uri={uri} password={password} onPageChange={setPosition} onError={setErrorCode} />
      {pageCount > 1 && (
        <View className="absolute bottom-3 self-center" style={{ pointerEvents: "none" }}>
          <Badge
            testID="page-position"
            tone="cover"
            label={t("documents.viewer.page", { page: pageIndex + 1, count: pageCount })}
          />
        </View>
      )}
    </View>
  );
}
