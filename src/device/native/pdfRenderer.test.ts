import { disk } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { createPdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/libraryFakes/reactNativeFs').createFakeReactNativeFs(),
);

beforeEach(() => {
  disk.clear();
  let isConverting = false;
  generatePDF.mockImplementation(async ({ html }) => {
    if (isConverting) throw new Error('CONVERSION_IN_PROGRESS');
    isConverting = true;
    await new Promise(setImmediate);
    isConverting = false;
    disk.addFile('/tmp/PDF_123.pdf', html);
    return { filePath: '/tmp/PDF_123.pdf' };
  });
});

test('returns a file in the shared directory under the requested name', async () => {
  const file = await createPdfRenderer().renderPdf('report', 'North gate.pdf');

  expect(file).toEqual({
    uri: 'file:///cache/shared/North%20gate.pdf',
    fileName: 'North gate.pdf',
    mimeType: 'application/pdf',
  });
});

test('prints on white A4 pages', async () => {
  await createPdfRenderer().renderPdf('report', 'report.pdf');

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: 'report', width: 595, height: 842, bgColor: '#FFFFFF' }),
  );
});

test('renders concurrent requests one at a time', async () => {
  const renderer = createPdfRenderer();

  await Promise.all([renderer.renderPdf('first', '1.pdf'), renderer.renderPdf('second', '2.pdf')]);

  expect(disk.getContentsByPath()).toEqual({
    '/cache/shared/1.pdf': 'first',
    '/cache/shared/2.pdf': 'second',
  });
});
