import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";

import type { PdfViewProps } from "@/services";

import { loadPdfjs } from "./vendor";

const CANVAS_WIDTH = 1_000;

async function renderPage(
  pdf: PDFDocumentProxy,
  pageIndex: number,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvasContext: canvas.getContext("2d")!, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.ariaLabel = items.map((item) => ("str" in item ? item.str : "")).join(" ");
}

function PdfPage({ pdf, pageIndex }: { pdf: PDFDocumentProxy; pageIndex: number }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current!;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      // A page that cannot be drawn stays blank, as it does in the native view.
      renderPage(pdf, pageIndex, canvas).catch(() => {});
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageIndex]);
  return (
    <canvas
      ref={canvasRef}
      data-testid="pdf-page"
      role="img"
      width={CANVAS_WIDTH}
      height={Math.round(CANVAS_WIDTH * Math.SQRT2)}
      style={{ display: "block", width: "100%", marginBottom: 10, background: "white" }}
    />
  );
}

export function BrowserPdfView({ uri, password, onPageChange, onError }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const pageCount = pdf?.numPages ?? 0;
  const handleLoad = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
    setPdf(loadedPdf);
    onPageChange({ pageIndex: 0, pageCount: loadedPdf.numPages });
  });
  const handleError = useEffectEvent(({ name }: Error) =>
    onError(name === "PasswordException" ? "passwordRequired" : "damaged"),
  );

  useEffect(() => {
    async function loadPdf(): Promise<PDFDocumentProxy> {
      const { getDocument } = await loadPdfjs();
      const data = await (await fetch(uri)).arrayBuffer();
      return getDocument({ data, password, isEvalSupported: false, verbosity: 0 }).promise;
    }
    const loading = loadPdf();
    loading.then(
      (loadedPdf) => handleLoad(loadedPdf),
      (error) => handleError(error),
    );
    return () => void loading.then((loadedPdf) => loadedPdf.destroy()).catch(() => {});
  }, [uri, password]);

  function reportPage({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const scrollRatio = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange({ pageIndex: Math.round(scrollRatio * (pageCount - 1)), pageCount });
  }

  return (
    <div
      data-testid="pdf-view"
      onScroll={(event) => reportPage(event.currentTarget)}
      style={{ position: "absolute", inset: 0, overflowY: "auto" }}
    >
      {pdf &&
        Array.from({ length: pageCount }, (_, index) => <PdfPage key={index} pdf={pdf} pageIndex={index} />)}
    </div>
  );
}
