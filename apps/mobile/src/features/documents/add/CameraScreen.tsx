import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, IconButton, Text } from "@/components";
import { useServices, type CameraHandle, type SourceFile } from "@/services";
import { playHaptic } from "@/theme";

type CameraStatus = "starting" | "ready" | "failed";

/** A full-screen overlay. The caller releases the photo that `onClose` receives. */
export function CameraScreen({ onClose }: { onClose(photo?: SourceFile): void }): ReactNode {
  const { t } = useTranslation();
  const { camera, interceptBackButton } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.takePhoto(),
    onMutate: () => playHaptic("selection"),
  });
  const photo = capture.data;
  const canCapture = status === "ready" && !capture.isPending;

  function cancelCapture(): void {
    if (capture.isPending) return;
    photo?.release();
    onClose();
  }

  function retakePhoto(): void {
    photo?.release();
    capture.reset();
    setStatus("starting");
  }

  const handleBackButton = useEffectEvent(cancelCapture);
  useEffect(() => interceptBackButton(() => handleBackButton()), [interceptBackButton]);

  function renderFrame(): ReactNode {
    if (photo)
      return (
        <Image
          source={{ uri: photo.uri }}
          alt=""
          cachePolicy="none"
          contentFit="contain"
          style={{ flex: 1 }}
        />
      );
    if (status === "failed")
      return (
        <Text role="alert" color="onCover" className="px-9 text-center">
          {t("documents.camera.unavailable")}
        </Text>
      );
    return (
      <camera.Preview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setStatus("ready")}
        onError={() => setStatus("failed")}
      />
    );
  }

  return (
    <View
      testID="camera-screen"
      aria-modal
      className="flex-1 bg-scrim"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center gap-2 px-3.5">
        <IconButton
          testID="camera-close"
          icon="close"
          label={t("common.close")}
          variant="cover"
          onPress={cancelCapture}
        />
        <Text
          role="heading"
          variant="heading"
          color="onCover"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {t("documents.camera.title")}
        </Text>
        <View className="w-touch">
          {!photo && (
            <IconButton
              testID="camera-torch"
              icon={isTorchOn ? "flash" : "flash-off-outline"}
              label={t(isTorchOn ? "documents.camera.torchOff" : "documents.camera.torchOn")}
              variant="cover"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
      <View className="mx-2 flex-1 justify-center overflow-hidden rounded-sheet">{renderFrame()}</View>
      {status !== "failed" && (
        <Text variant="caption" color="onCover" className="px-gutter pt-4 text-center">
          {t(photo ? "documents.camera.reviewHint" : "documents.camera.hint")}
        </Text>
      )}
      <View className="min-h-28 flex-row items-center justify-center gap-2.5 px-gutter">
        {photo ? (
          <>
            <Button
              testID="camera-retake"
              title={t("documents.camera.retake")}
              variant="secondary"
              onPress={retakePhoto}
              className="flex-1"
            />
            <Button
              testID="camera-use"
              title={t("documents.camera.usePhoto")}
              onPress={() => onClose(photo)}
              className="flex-1"
            />
          </>
        ) : (
          <Pressable
            testID="camera-shutter"
            role="button"
            aria-label={t("documents.camera.shutter")}
            disabled={!canCapture}
            onPress={() => capture.mutate()}
            className={`h-[76px] w-[76px] rounded-pill border-4 border-on-cover p-1 active:opacity-60 ${canCapture ? "" : "opacity-40"}`}
          >
            <View className="flex-1 rounded-pill bg-on-cover" />
          </Pressable>
        )}
      </View>
    </View>
  );
}
