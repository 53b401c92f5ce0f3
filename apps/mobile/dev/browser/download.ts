/** Stands in for the share sheet by saving `content` as a download. */
export function downloadBlob(content: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}
