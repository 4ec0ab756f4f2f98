import type { Round } from '../../domain/patrol';
import { summarizeShift } from '../../domain/shiftActivity';
import { getShiftDurationMs } from '../../domain/shiftHours';
import type { Shift } from '../../domain/types';
import { lightTheme } from '../../styles/theme';
import { formatRoundStatus, formatRoundTimes } from './formatRound';
import { html, renderUserText, type Content } from './html';
import {
  formatFileDate,
  renderFigures,
  renderLetterheadPage,
  renderNotices,
  renderSection,
} from './letterhead';
import type { ReportContext, ReportDocument } from './reportContext';
import { MAX_REPORT_PHOTO_COUNT } from './reportPhotos';
import { renderCorrection, renderPhotos, renderTimeline, type Timeline } from './shiftTimeline';

export interface ShiftReport extends Timeline {
  shift: Shift;
  facilityName: string | undefined;
  organizationName: string | undefined;
  isComplete: boolean;
  isEndUnknown: boolean;
}

const { colors, tones } = lightTheme;

const STYLE = html`<style>
  .facts > * {
    padding-right: 3mm;
  }
  .facts .duration {
    width: 16%;
  }
  .day {
    padding: 2.5mm 0 1mm;
    border-bottom: 0.5pt solid ${colors.border};
    color: ${colors.textSecondary};
    font-weight: 700;
  }
  .time {
    width: 10%;
  }
  .type {
    width: 17%;
  }
  .aside {
    width: 14%;
    text-align: right;
  }
  .line .aside {
    padding-right: 0;
  }
  .round {
    width: 27%;
  }
  .tag {
    padding: 0.4mm 1.8mm;
    border-radius: 3mm;
    font-size: 8pt;
    font-weight: 600;
    white-space: nowrap;
  }
  .entry,
  .complete {
    background: ${tones.success.background};
    color: ${tones.success.foreground};
  }
  .exit {
    background: ${tones.accent.background};
    color: ${tones.accent.foreground};
  }
  .scan {
    background: ${tones.patrol.background};
    color: ${tones.patrol.foreground};
  }
  .note,
  .missed {
    background: ${tones.warning.background};
    color: ${tones.warning.foreground};
  }
  .voided {
    text-decoration: line-through;
  }
  .photo {
    padding: 3mm 3mm 0 0;
  }
  .photo img {
    display: block;
    max-width: 100%;
    max-height: 60mm;
    margin-bottom: 1mm;
    border-radius: 1.5mm;
  }
</style>`;

function renderFacts(context: ReportContext, { shift, unsyncedIds, isEndUnknown }: ShiftReport) {
  const { t, formatters, nowMs } = context;
  const renderFact = (label: string, value: Content, className = '') =>
    html`<div class="${className}">
      <p class="muted small">${label}</p>
      <b>${value}</b>
    </div>`;
  const end = shift.endAt
    ? formatters.formatDateTime(shift.endAt)
    : t(isEndUnknown ? 'shifts:status.unfinished' : 'shifts:status.open');
  const duration = isEndUnknown ? '—' : formatters.formatDuration(getShiftDurationMs(shift, nowMs));
  const facts = [
    renderFact(t('shift.guard'), renderUserText(shift.authorName)),
    renderFact(t('start'), formatters.formatDateTime(shift.startAt)),
    renderFact(t('end'), end),
    renderFact(t('duration'), duration, 'duration'),
  ];
  return html`<div class="row facts">${facts}</div>
    ${renderCorrection(context, shift)}
    <p class="mark">${unsyncedIds.has(shift.id) && t('notSynced')}</p>`;
}

function listNotices({ t }: ReportContext, report: ShiftReport) {
  const { shift, records, photosById, unsyncedIds, isComplete } = report;
  const unsyncedCount = [shift, ...records].filter(({ id }) => unsyncedIds.has(id)).length;
  const photoStatuses = [...photosById.values()].map(({ status }) => status);
  const missingCount = photoStatuses.filter((status) => status === 'missing').length;
  return [
    shift.isVoided
      ? t('shift.voided')
      : shift.endAt === null && !report.isEndUnknown && t('shift.open'),
    !isComplete && t('incomplete'),
    unsyncedCount > 0 && t('unsynced', { count: unsyncedCount }),
    missingCount > 0 && t('shift.missingPhotos', { count: missingCount }),
    photoStatuses.includes('over-limit') &&
      t('shift.photoLimit', { limit: MAX_REPORT_PHOTO_COUNT }),
  ];
}

function renderRound({ t, formatters }: ReportContext, round: Round, number: number) {
  const status = formatRoundStatus(t, round);
  const missedNames = round.missedCheckpoints.map(({ name }, index) => [
    index === 0 ? `${t('shift.notScanned')}: ` : ' · ',
    renderUserText(name),
  ]);
  return html`<div class="row line">
    <div class="round">
      <b>${t('shifts:rounds.name', { number })}</b>
      <span class="muted">${formatRoundTimes(formatters, round)}</span>
    </div>
    <div class="type">
      ${status && html`<span class="tag ${round.isComplete ? 'complete' : 'missed'}">${status}</span>`}
    </div>
    <div>${missedNames}</div>
  </div>`;
}

function renderRounds(context: ReportContext, rounds: readonly Round[]) {
  const { t } = context;
  const remark = t(rounds.length > 0 ? 'shift.roundsBasis' : 'shift.noRounds');
  return renderSection(t('shifts:rounds.title'), [
    ...rounds.map((round, index) => renderRound(context, round, index + 1)),
    html`<p class="remark muted small">${remark}</p>`,
  ]);
}

/** Renders one shift for a client: summary, handover note, rounds, timeline and photos. */
export function renderShiftReport(context: ReportContext, report: ShiftReport): ReportDocument {
  const { t, formatters } = context;
  const { shift, records, checkpoints } = report;
  const summary = summarizeShift(shift, [...records].reverse(), checkpoints);
  const hasPatrol = summary.scanCount > 0 || summary.missedCheckpoints.length > 0;
  const counts = [
    ['entries', summary.entryCount],
    ['exits', summary.exitCount],
    ['notes', summary.noteCount],
  ] as const;
  const patrolCounts = [
    ['rounds', summary.completeRoundCount],
    ['scanned', summary.scanCount],
    ['missed', summary.missedCheckpoints.length],
  ] as const;
  const figures = [...counts, ...(hasPatrol ? patrolCounts : [])].map(([name, count]) => ({
    label: t(`shifts:summary.${name}`, { count }),
    value: formatters.formatNumber(count),
  }));

  const body = [
    renderFacts(context, report),
    renderFigures(figures),
    renderNotices(listNotices(context, report)),
    shift.handoverNote &&
      renderSection(t('shifts:handover.note'), [
        html`<p class="remark">${renderUserText(shift.handoverNote)}</p>`,
      ]),
    hasPatrol && renderRounds(context, summary.rounds),
    renderTimeline(context, report),
    renderPhotos(context, report),
  ];

  return {
    fileName: t('shift.fileName', { date: formatFileDate(shift.startAt) }),
    source: renderLetterheadPage(context, {
      title: t('shift.title'),
      heading: report.facilityName ?? t('shifts:unknownFacility'),
      subheading: formatters.formatDate(shift.startAt),
      issuer: report.organizationName,
      style: STYLE,
      body,
    }),
  };
}
