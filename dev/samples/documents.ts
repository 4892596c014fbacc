const escaped = (text: string) => text.replace(/[\\()]/g, '\\$&');

/** A one-page PDF with a border, a heading and a few lines. */
export function samplePdf(heading: string, ...lines: string[]): Buffer {
  const page = [
    '0 0.48 0.56 RG 4 w 20 20 555 300 re S',
    `BT /F1 24 Tf 36 TL 50 260 Td (${escaped(heading)}) Tj /F1 16 Tf`,
    ...[...lines, 'Muestra sin validez'].map(line => `(${escaped(line)}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 340] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${page.length} >>\nstream\n${page}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  const size = objects.length + 1;
  let body = '%PDF-1.4\n';
  let offsets = `xref\n0 ${size}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${offsets}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}
