import jsQR from 'jsqr';
import sharp from 'sharp';
import {
  addCheckpoints,
  createTeam,
  expect,
  openFromMore,
  pressButton,
  test,
  type Phone,
} from '../support/playwright';
import { printSharedDocument } from '../support/playwright/printPdf';

const RESOLUTION_DPI = 150;
const COLUMN_COUNT = 3;
const WINDOW_STEP_PX = 60;

/**
 * Decodes the QR codes of a page, in reading order. jsQR finds one in an image, so a window slides
 * over each column.
 */
async function decodePage(pagePath: string): Promise<string[]> {
  const { width, height } = await sharp(pagePath).metadata();
  const size = Math.floor(width / COLUMN_COUNT);
  const pageImage = sharp(await sharp(pagePath).ensureAlpha().raw().toBuffer(), {
    raw: { width, height, channels: 4 },
  });
  const positionByContent = new Map<string, { x: number; y: number }>();
  for (let top = 0; top + size <= height; top += WINDOW_STEP_PX) {
    for (let left = 0; left + size <= width; left += size) {
      const pixels = await pageImage
        .clone()
        .extract({ left, top, width: size, height: size })
        .toBuffer();
      const code = jsQR(new Uint8ClampedArray(pixels), size, size, {
        inversionAttempts: 'dontInvert',
      });
      if (code)
        positionByContent.set(code.data, { x: left, y: top + code.location.topLeftCorner.y });
    }
  }
  // Codes of one row can be found in different windows, so the order comes from their positions.
  return [...positionByContent]
    .sort(([, first], [, second]) => {
      const isSameRow = Math.abs(first.y - second.y) < WINDOW_STEP_PX;
      return isSameRow ? first.x - second.x : first.y - second.y;
    })
    .map(([content]) => content);
}

async function printLabelSheet(phone: Phone) {
  await openFromMore(phone, 'Checkpoints');
  await pressButton(phone, /^Share .*label/);
  return printSharedDocument(phone, test.info().outputPath('labels'), RESOLUTION_DPI);
}

test('each QR code on a sheet of 25 labels, printed offline, decodes to its checkpoint', async ({
  openPhone,
}) => {
  const team = await createTeam();
  const names = Array.from({ length: 25 }, (_, index) => `Checkpoint ${index + 1}`);
  const checkpoints = await addCheckpoints(team, names);

  const { pagePaths, text } = await printLabelSheet(
    await openPhone({ member: team.supervisor, isOnline: false }),
  );

  const contents = (await Promise.all(pagePaths.map(decodePage))).flat();
  expect(contents).toEqual(checkpoints.map(({ qrContent }) => qrContent));
  expect(text.match(/Checkpoint \d+/g)?.sort()).toEqual([...names].sort());
});

test('markup in a checkpoint name is printed as typed', async ({ openPhone }) => {
  const team = await createTeam();
  await addCheckpoints(team, ['<b>Dock</b> & yard']);

  const { text } = await printLabelSheet(await openPhone({ member: team.supervisor }));

  expect(text).toContain('<b>Dock</b> & yard');
});
