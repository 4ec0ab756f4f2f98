import { format } from 'date-fns';

import { lightTheme } from '../../styles/theme';
import { html, renderUserText, type Content, type Markup } from './html';
import { renderPage } from './page';
import type { ReportContext } from './reportContext';

const { colors, tones } = lightTheme;

const STYLE = html`<style>
  header {
    margin-bottom: 5mm;
    padding-bottom: 4mm;
    border-bottom: 2pt solid ${colors.primary};
  }
  header .title {
    width: 62%;
    padding-right: 6mm;
  }
  header .issuer {
    text-align: right;
  }
  .kicker {
    color: ${colors.primary};
    font-size: 9pt;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  h1 {
    font-size: 19pt;
    line-height: 1.2;
  }
  h2 {
    padding: 6mm 0 1.5mm;
    border-bottom: 1pt solid ${colors.accentBorder};
    color: ${colors.primaryDark};
    font-size: 12pt;
  }
  .unbroken {
    break-inside: avoid;
  }
  .line > * {
    padding: 1.1mm 2mm 1.1mm 0;
    border-bottom: 0.5pt solid ${colors.border};
  }
  .figures {
    margin: 3mm 0;
    border: 0.5pt solid ${colors.accentBorder};
    border-radius: 2mm;
    background: ${tones.accent.background};
  }
  .figures > * {
    padding: 3mm;
  }
  .figures b {
    display: block;
    color: ${colors.primaryDark};
    font-size: 16pt;
    line-height: 1.2;
  }
  .notice {
    margin-top: 2mm;
    padding: 2mm 3mm;
    border-left: 2pt solid ${tones.warning.foreground};
    background: ${tones.warning.background};
    color: ${tones.warning.foreground};
    break-inside: avoid;
  }
  .mark {
    color: ${tones.warning.foreground};
    font-size: 8pt;
    font-weight: 600;
  }
  .remark {
    margin-top: 2mm;
  }
  footer {
    break-before: avoid;
    margin-top: 6mm;
  }
</style>`;

interface LetterheadPage {
  title: string;
  heading: string;
  subheading: string;
  /** The organization that issues the document, if the user still belongs to it. */
  issuer: string | undefined;
  style: Markup;
  body: Content;
}

/** Renders a document for a client: its heading, `body`, and when it was made. */
export function renderLetterheadPage(context: ReportContext, page: LetterheadPage): string {
  const { t, formatters, nowMs } = context;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const body = html`<header class="row">
      <div class="title">
        <p class="kicker">${page.title}</p>
        <h1>${renderUserText(page.heading)}</h1>
      </div>
      <div class="issuer">
        <p><b>${renderUserText(page.issuer)}</b></p>
        <p class="muted">${page.subheading}</p>
      </div>
    </header>
    ${page.body}
    <footer class="muted small">
      ${t('footer', { time: formatters.formatDateTime(nowMs), timeZone })}
    </footer>`;
  return renderPage(context, { title: page.title, style: html`${STYLE}${page.style}`, body });
}

/** Renders a heading that stays on one page with the first of `rows`. */
export function renderSection(heading: Content, [firstRow, ...otherRows]: readonly Content[]) {
  return html`<div class="unbroken">
      <h2>${heading}</h2>
      ${firstRow}
    </div>
    ${otherRows}`;
}

export function renderFigures(figures: readonly { label: string; value: string }[]) {
  const cells = figures.map(
    ({ label, value }) =>
      html`<div>
        <b>${value}</b>
        <p class="small">${label}</p>
      </div>`,
  );
  return html`<div class="row figures">${cells}</div>`;
}

/** Renders what the reader must know about the document's data. A `false` entry is skipped. */
export function renderNotices(notices: readonly (string | false)[]) {
  return notices.map((notice) => notice && html`<p class="notice">${notice}</p>`);
}

/** Returns the local date of `instant` as `2026-10-24`, which sorts in a list of files. */
export function formatFileDate(instant: string | number): string {
  return format(instant, 'yyyy-MM-dd');
}
