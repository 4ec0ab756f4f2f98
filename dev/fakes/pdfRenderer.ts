import type { Files } from '../../src/device/files';
import type { PdfRenderer } from '../../src/device/sharing';

/** Writes the HTML itself in place of a PDF. */
export function createFakePdfRenderer(files: Files) {
  const documents: { html: string; fileName: string }[] = [];

  const pdfRenderer: PdfRenderer = {
    async renderPdf(html, fileName) {
      const uri = await files.writeCacheFile(fileName, html, 'utf8');
      documents.push({ html, fileName });
      return { uri, fileName, mimeType: 'application/pdf' };
    },
  };

  return { ...pdfRenderer, documents };
}
