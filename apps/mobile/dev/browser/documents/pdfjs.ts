// Importing the worker's module makes PDF.js run it on the main thread, so Metro needs no worker bundle.
import "pdfjs-dist/build/pdf.worker.min.mjs";

export { getDocument } from "pdfjs-dist";
