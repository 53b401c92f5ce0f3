import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from "react";

import type { Camera, CameraPreviewProps } from "@/services";

import { createBlobSource } from "./source-files";

const FRAME = { width: 900, height: 1_200 };
const TICKET_LINES = ["VÉ XE KHÁCH", "Hà Nội – Sa Pa", "22:00 · Giường 14A"];

function drawTicket(context: CanvasRenderingContext2D, isTorchOn: boolean): void {
  context.reset();
  context.fillStyle = isTorchOn ? "#8A6D52" : "#5B4736";
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.translate(FRAME.width / 2, FRAME.height / 2);
  context.rotate(-0.05);
  context.fillStyle = "#FBF5E6";
  context.fillRect(-360, -220, 720, 440);
  context.fillStyle = "#26323A";
  context.font = "bold 60px sans-serif";
  context.textAlign = "center";
  TICKET_LINES.forEach((line, index) => context.fillText(line, 0, index * 110 - 90));
}

/** Shows a drawn ticket, so that the camera screen works on a computer without a camera. */
function CameraPreview({ ref, isTorchOn, onReady }: CameraPreviewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    drawTicket(canvasRef.current!.getContext("2d")!, isTorchOn);
    reportReady();
  }, [isTorchOn]);
  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      new Promise((resolve) =>
        canvasRef.current!.toBlob((blob) => resolve(createBlobSource(blob!, "photo.jpg")), "image/jpeg"),
      ),
  }));
  return (
    <canvas
      ref={canvasRef}
      {...FRAME}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
    />
  );
}

export const camera: Camera = {
  Preview: CameraPreview,
  requestPermission: async () => (await navigator.permissions.query({ name: "camera" })).state !== "denied",
  openPermissionSettings: async () => window.alert("Allow the camera in this site's browser settings."),
};
