import pLimit from 'p-limit';
import { generatePDF } from 'react-native-html-to-pdf';

import type { PdfRenderer, SharedFile } from '../sharing';
import { convertPathToUri, getSharedPath, replaceFile } from './fileSystem';

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
/** 12 mm. Android ignores this option and applies the document's `@page` margin instead. */
const IOS_MARGIN_PT = 34;

async function renderPdf(html: string, fileName: string): Promise<SharedFile> {
  const { filePath } = await generatePDF({
    html,
    width: A4_WIDTH_PT,
    height: A4_HEIGHT_PT,
    padding: IOS_MARGIN_PT,
    // eslint-disable-next-line no-restricted-syntax -- Paper has no theme, and iOS defaults to beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // Recipients see the name on disk, and Android appends random digits to the `fileName` option.
  const sharedPath = getSharedPath(fileName);
  await replaceFile(filePath, sharedPath);
  return { uri: convertPathToUri(sharedPath), fileName, mimeType: 'application/pdf' };
}

export function createPdfRenderer(): PdfRenderer {
  // The library has one web view: Android rejects a concurrent call, and iOS drops the earlier one.
  const runExclusively = pLimit(1);
  return { renderPdf: (html, fileName) => runExclusively(renderPdf, html, fileName) };
}
