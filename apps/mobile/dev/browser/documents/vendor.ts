import type { heicTo } from "heic-to";
import type * as Pdfjs from "pdfjs-dist";

declare global {
  interface Window {
    pdfjsLib?: typeof Pdfjs;
    HeicTo?: typeof heicTo;
  }
}

const PDFJS_FILE = "pdf.min.mjs";
const PDFJS_WORKER_FILE = "pdf.worker.min.mjs";

const blobUrls = new Map<string, Promise<string>>();

/** Returns a blob URL for a file of copy-vendor-files.js, which stays usable after the browser goes offline. */
function fetchVendorFile(fileName: string): Promise<string> {
  const blobUrl =
    blobUrls.get(fileName) ??
    fetch(`/dist/${fileName}`).then(async (response) =>
      URL.createObjectURL(new Blob([await response.blob()], { type: "text/javascript" })),
    );
  blobUrls.set(fileName, blobUrl);
  blobUrl.catch(() => blobUrls.delete(fileName));
  return blobUrl;
}

async function runVendorScript(fileName: string): Promise<void> {
  const src = await fetchVendorFile(fileName);
  const type = fileName.endsWith(".mjs") ? "module" : "text/javascript";
  await new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement("script"), { src, type, onload, onerror })),
  );
}

export function prefetchPdfjs(): void {
  for (const fileName of [PDFJS_FILE, PDFJS_WORKER_FILE]) void fetchVendorFile(fileName);
}

export async function loadPdfjs(): Promise<typeof Pdfjs> {
  if (!window.pdfjsLib) await runVendorScript(PDFJS_FILE);
  window.pdfjsLib!.GlobalWorkerOptions.workerSrc = await fetchVendorFile(PDFJS_WORKER_FILE);
  return window.pdfjsLib!;
}

export async function loadHeicDecoder(): Promise<typeof heicTo> {
  if (!window.HeicTo) await runVendorScript("heic-to.js");
  return window.HeicTo!;
}
