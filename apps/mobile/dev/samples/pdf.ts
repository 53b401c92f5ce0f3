const PAGE = { width: 420, height: 595 };
const MARGIN = 32;

function drawText(text: string, font: "Regular" | "Bold", size: number, y: number): string {
  return `BT /${font} ${size} Tf ${MARGIN} ${y} Td (${text.replace(/[()\\]/g, "\\$&")}) Tj ET`;
}

function drawBarcode(text: string): string[] {
  return Array.from({ length: 59 }, (_, index) => {
    const barWidth = 1 + ((text.charCodeAt(index % text.length) + index) % 4);
    return `${MARGIN + index * 6} 70 ${barWidth} 80 re f`;
  });
}

function drawPage([heading, ...lines]: string[]): string {
  return [
    `0.13 0.25 0.45 rg 0 ${PAGE.height - 110} ${PAGE.width} 110 re f 1 g`,
    drawText("SAMPLE DOCUMENT", "Regular", 11, PAGE.height - 42),
    drawText(heading, "Bold", 26, PAGE.height - 78),
    "0.1 g",
    ...lines.map((line, index) => drawText(line, "Regular", 16, PAGE.height - 160 - index * 34)),
    ...drawBarcode(heading),
  ].join("\n");
}

/** Builds a valid PDF. Each page is a heading followed by lines, all in ASCII. */
export function createPdf(pages: string[][]): Uint8Array<ArrayBuffer> {
  const fonts =
    "/Regular << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> " +
    "/Bold << /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>";
  const pageReferences = pages.map((_, index) => `${3 + index * 2} 0 R`).join(" ");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] /MediaBox [0 0 ${PAGE.width} ${PAGE.height}] >>`,
    ...pages
      .map(drawPage)
      .flatMap((content, index) => [
        `<< /Type /Page /Parent 2 0 R /Contents ${4 + index * 2} 0 R /Resources << /Font << ${fonts} >> >> >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ]),
  ];
  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Uint8Array.from(body + crossReferences + trailer, (character) => character.charCodeAt(0));
}
