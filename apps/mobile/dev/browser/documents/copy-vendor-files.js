const { cpSync, existsSync } = require("node:fs");
const { basename, join } = require("node:path");

const VENDOR_FILES = [
  "pdfjs-dist/build/pdf.min.mjs",
  "pdfjs-dist/build/pdf.worker.min.mjs",
  "heic-to/dist/iife/heic-to.js",
];

/** Babel takes minutes on these prebuilt decoders, so the preview serves them as static files. */
module.exports = function copyVendorFiles(projectDirectory) {
  for (const file of VENDOR_FILES) {
    // `require.resolve` refuses a file that its package does not export.
    const sourcePath = module.paths.map((directory) => join(directory, file)).find(existsSync);
    cpSync(sourcePath, join(projectDirectory, "public/dist", basename(file)));
  }
};
