import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { openSettings } from "expo-linking";
import { useImperativeHandle, useRef, type ReactNode } from "react";

import type { Camera, CameraPreviewProps } from "@/services";

import { JPEG_QUALITY, openSourceFile } from "./source-files";

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error("takePhoto requires a mounted CameraView");
      const { uri } = await viewRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return openSourceFile(uri, "photo.jpg");
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}

export const camera: Camera = {
  Preview: CameraPreview,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openPermissionSettings: openSettings,
};
