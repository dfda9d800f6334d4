import sharp from 'sharp';

export interface DocumentText {
  title: string;
  /** Latin-1 text, which the standard PDF fonts cover. */
  lines: string[];
}

const ISSUER = 'Acme Metal - Occupational Health and Safety';

/** Renders a one-page A4 PDF. */
export function renderPdf({ title, lines }: DocumentText): Buffer {
  const drawText = (text: string, font: string, y: number) =>
    `BT /${font} Tf 56 ${y} Td <${Buffer.from(text, 'latin1').toString('hex')}> Tj ET`;
  const content = [
    '0.05 0.25 0.4 rg 0 772 595 70 re f 1 g',
    drawText(ISSUER, 'Bold 13', 802),
    '0.1 g',
    drawText(title, 'Bold 22', 710),
    ...lines.map((line, index) => drawText(line, 'Regular 12', 670 - index * 22)),
    '56 140 220 0.5 re f',
    drawText('Carla Mendes, safety engineer', 'Regular 10', 124),
  ].join('\n');
  const defineFont = (name: string) =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
  const fonts = `<< /Regular ${defineFont('Helvetica')} /Bold ${defineFont('Helvetica-Bold')} >>`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font ${fonts} >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

/** Renders a landscape sheet as a scanner would. The text must need no XML escaping. */
export function renderScan(
  { title, lines }: DocumentText,
  format: 'jpeg' | 'png',
): Promise<Buffer> {
  const rows = lines.map(
    (line, index) => `<text x="700" y="${440 + index * 70}" font-size="40">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="900" font-family="sans-serif" text-anchor="middle" fill="#101828">
    <rect width="100%" height="100%" fill="#FDFBF5"/>
    <rect x="36" y="36" width="1328" height="828" fill="none" stroke="#0E3F66" stroke-width="8"/>
    <text x="700" y="160" font-size="34" fill="#556070">${ISSUER}</text>
    <text x="700" y="310" font-size="68" font-weight="bold" fill="#0E3F66">${title}</text>
    ${rows.join('')}
    <path d="M560,750 q30,-90 50,-20 t50,-10 t50,0 t60,-15 t70,-5" fill="none" stroke="#17639F" stroke-width="5"/>
    <path d="M480,765 h440" stroke="#101828" stroke-width="2"/>
    <text x="700" y="810" font-size="28">Carla Mendes, safety engineer</text>
  </svg>`;
  return sharp(Buffer.from(svg)).toFormat(format).toBuffer();
}
