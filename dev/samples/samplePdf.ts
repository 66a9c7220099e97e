import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

const MARGIN = 48;

/** One page of text. */
export async function samplePdf(text = 'Cargo manifest'): Promise<Buffer> {
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A5);
  page.drawText(text, {
    font: await document.embedFont(StandardFonts.TimesRoman),
    size: 14,
    lineHeight: 22,
    x: MARGIN,
    y: page.getHeight() - MARGIN,
    maxWidth: page.getWidth() - 2 * MARGIN,
  });
  return Buffer.from(await document.save());
}
