import { lightTheme } from '../../styles/theme';
import { splitIntoChunks } from '../splitIntoChunks';
import { html, type Content, type Markup } from './html';
import type { ReportContext } from './reportContext';

const { colors } = lightTheme;

const BASE_STYLE = html`<style>
  @page {
    size: A4;
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0 1pt;
    color: ${colors.text};
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      'Noto Sans',
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: break-word;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  bdi {
    white-space: pre-wrap;
  }
  .row {
    display: table;
    table-layout: fixed;
    width: 100%;
    break-inside: avoid;
  }
  .row > * {
    display: table-cell;
    vertical-align: top;
  }
  .muted {
    color: ${colors.textSecondary};
  }
  .small {
    font-size: 8pt;
  }
</style>`;

/** Lays `cells` out in rows of `columnCount`. Empty cells keep the last row's column widths. */
export function renderGrid(cells: readonly Markup[], columnCount: number): Markup[] {
  return splitIntoChunks(cells, columnCount).map((rowCells) => {
    const emptyCells = Array.from(
      { length: columnCount - rowCells.length },
      () => html`<div></div>`,
    );
    return html`<div class="row">${rowCells}${emptyCells}</div>`;
  });
}

/** Wraps `body` in an A4 page. Rows are blocks, because both web views keep those on one page. */
export function renderPage(
  { formatters }: ReportContext,
  page: { title: string; style: Markup; body: Content },
): string {
  return html`<!doctype html>
    <html lang="${formatters.language}">
      <head>
        <meta charset="utf-8" />
        <title>${page.title}</title>
        ${BASE_STYLE} ${page.style}
      </head>
      <body>
        ${page.body}
      </body>
    </html>`.source;
}
