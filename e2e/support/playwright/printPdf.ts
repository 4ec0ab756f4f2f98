import { execFileSync } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Phone } from './phone';

/**
 * Prints the document that `phone` shared last through Chromium, as Android does, into
 * `outputDirectory`. Resolves with its text and the path of a PNG for each page.
 */
export async function printSharedDocument(
  phone: Phone,
  outputDirectory: string,
  resolutionDpi: number,
) {
  const { text: source, fileName } = await phone.readSharedFile();
  const pdfPath = path.join(outputDirectory, fileName ?? 'document.pdf');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  const page = await phone.page.context().newPage();
  await page.setContent(source);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();

  const pagePrefix = path.join(outputDirectory, 'page');
  execFileSync('pdftoppm', ['-png', '-r', String(resolutionDpi), pdfPath, pagePrefix]);
  const pageFileNames = (await readdir(outputDirectory)).filter((name) => name.endsWith('.png'));
  return {
    text: execFileSync('pdftotext', [pdfPath, '-'], { encoding: 'utf8' }),
    pagePaths: pageFileNames.sort().map((name) => path.join(outputDirectory, name)),
  };
}
