import { getShiftDurationMs, listOverlappingShifts, sumShifts } from '../../domain/shiftHours';
import type { Shift, TimeRange } from '../../domain/types';
import { isCorrected } from '../../domain/versions';
import { lightTheme } from '../../styles/theme';
import { formatDecimalHours, formatEndTime } from './formatShiftTimes';
import { html, renderUserText, type Content } from './html';
import {
  formatFileDate,
  renderFigures,
  renderLetterheadPage,
  renderNotices,
  renderSection,
} from './letterhead';
import type { ReportContext, ReportDocument } from './reportContext';

export interface HoursStatement {
  workerName: string;
  organizationName: string | undefined;
  range: TimeRange;
  /** Each with its closed, unvoided shifts, newest first. */
  facilities: { name: string; shifts: readonly Shift[] }[];
  unsyncedIds: ReadonlySet<string>;
  isComplete: boolean;
}

const { colors } = lightTheme;

const STYLE = html`<style>
  .line .date {
    width: 36%;
  }
  .line .number {
    padding-right: 0;
    text-align: right;
  }
  .sum {
    font-weight: 700;
  }
  .sum > * {
    border-bottom: none;
  }
  .total {
    margin-top: 4mm;
    border-top: 1.5pt solid ${colors.primary};
    color: ${colors.primaryDark};
    font-size: 12pt;
  }
  .signatures {
    margin-top: 14mm;
  }
  .signatures p {
    width: 85%;
    padding-top: 1mm;
    border-top: 0.5pt solid ${colors.textSecondary};
  }
</style>`;

function renderRow(className: string, [date, ...numbers]: Content[]) {
  return html`<div class="row line ${className}">
    <div class="date">${date}</div>
    ${numbers.map((value) => html`<div class="number">${value}</div>`)}
  </div>`;
}

function formatAmounts({ formatters }: ReportContext, durationMs: number): string[] {
  return [formatters.formatDuration(durationMs), formatDecimalHours(formatters, durationMs)];
}

function renderShiftRow(context: ReportContext, shift: Shift, marks: readonly (string | false)[]) {
  const { formatters } = context;
  const markText = marks.filter(Boolean).join(' · ');
  return renderRow('', [
    html`${formatters.formatDate(shift.startAt)} <span class="mark">${markText}</span>`,
    formatters.formatTime(shift.startAt),
    shift.endAt && formatEndTime(formatters, shift.startAt, shift.endAt),
    ...formatAmounts(context, getShiftDurationMs(shift)),
  ]);
}

function renderSumRow(context: ReportContext, sum: 'subtotal' | 'total', shifts: readonly Shift[]) {
  const amounts = formatAmounts(context, sumShifts(shifts).durationMs);
  return renderRow(`sum ${sum}`, [context.t(`hours.${sum}`), null, null, ...amounts]);
}

/** Renders the hours of a period, with one table for each facility. */
export function renderHoursStatement(
  context: ReportContext,
  { workerName, organizationName, range, facilities, unsyncedIds, isComplete }: HoursStatement,
): ReportDocument {
  const { t, formatters } = context;
  const allShifts = facilities.flatMap(({ shifts }) => shifts);
  const { shiftCount, durationMs } = sumShifts(allShifts);
  const unsyncedCount = allShifts.filter(({ id }) => unsyncedIds.has(id)).length;
  const columnNames = [t('hours.date'), t('start'), t('end'), t('duration'), t('hours.decimal')];

  const overlappingShifts = new Set(listOverlappingShifts(allShifts));
  const listMarks = (shift: Shift) => [
    isCorrected(shift) && t('shifts:status.corrected'),
    overlappingShifts.has(shift) && t('shifts:status.overlapping'),
    unsyncedIds.has(shift.id) && t('notSynced'),
  ];

  const tables = facilities.map(({ name, shifts }, index) => {
    const [firstRow, ...otherRows] = [...shifts]
      .reverse()
      .map((shift) => renderShiftRow(context, shift, listMarks(shift)));
    const table = renderSection(renderUserText(name), [
      [renderRow('muted small', columnNames), firstRow],
      otherRows,
      facilities.length > 1 && renderSumRow(context, 'subtotal', shifts),
    ]);
    // A later table moves to the next page whole, so that its rows keep their facility's name.
    return index === 0 ? table : html`<div class="unbroken">${table}</div>`;
  });

  const body = [
    renderFigures([
      { label: t('shifts:statement.total'), value: formatters.formatDuration(durationMs) },
      { label: t('hours.decimal'), value: formatDecimalHours(formatters, durationMs) },
      { label: t('hours.shifts'), value: formatters.formatNumber(shiftCount) },
    ]),
    renderNotices([
      !isComplete && t('incomplete'),
      overlappingShifts.size > 0 && t('hours.overlap'),
      unsyncedCount > 0 && t('unsynced', { count: unsyncedCount }),
    ]),
    tables,
    // The signatures stay on the page of the total that they approve.
    html`<div class="unbroken">
      ${renderSumRow(context, 'total', allShifts)}
      <p class="remark muted small">${t('hours.basis')}</p>
      <div class="row signatures muted small">
        <div><p>${t('hours.signature')}</p></div>
        <div><p>${t('hours.approval')}</p></div>
      </div>
    </div>`,
  ];

  const lastMs = range.toMs - 1;
  return {
    fileName: t('hours.fileName', {
      from: formatFileDate(range.fromMs),
      to: formatFileDate(lastMs),
    }),
    source: renderLetterheadPage(context, {
      title: t('shifts:statement.title'),
      heading: workerName,
      subheading: formatters.formatDateRange(range.fromMs, lastMs),
      // A self-employed user's organization has their own name.
      issuer: organizationName === workerName ? undefined : organizationName,
      style: STYLE,
      body,
    }),
  };
}
