import { isSameDay } from 'date-fns';

import type { ActivityRecord } from '../../domain/shiftActivity';
import type { Checkpoint, DutyRecord } from '../../domain/types';
import { isCorrected } from '../../domain/versions';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { html, renderUserText, type Content } from './html';
import { renderSection } from './letterhead';
import { renderGrid } from './page';
import type { ReportContext } from './reportContext';
import type { ReportPhoto } from './reportPhotos';

const PHOTO_COLUMN_COUNT = 3;

export interface Timeline {
  /** Oldest first, voided ones included. */
  records: readonly ActivityRecord[];
  checkpoints: readonly Checkpoint[];
  photosById: ReadonlyMap<string, ReportPhoto>;
  unsyncedIds: ReadonlySet<string>;
}

function getCheckpointName({ t }: ReportContext, timeline: Timeline, checkpointId: string) {
  const checkpoint = timeline.checkpoints.find(({ id }) => id === checkpointId);
  return checkpoint?.name ?? t('shift.unknownCheckpoint');
}

/** Renders "Corrected" or "Voided" with the reason; nothing for a record that is neither. */
export function renderCorrection({ t }: ReportContext, record: DutyRecord): Content {
  if (!record.isVoided && !isCorrected(record)) {
    return null;
  }
  const label = t(record.isVoided ? 'shifts:status.voided' : 'shifts:status.corrected');
  const reason = renderUserText(record.correctionReason);
  // A clock-out clears the reason of an earlier correction.
  return html`<p class="mark">${label}${reason && [': ', reason]}</p>`;
}

function getRecordType(record: ActivityRecord) {
  if (record.kind === 'access') {
    return record.direction === 'in' ? 'entry' : 'exit';
  }
  return record.kind === 'patrol-scan' ? 'scan' : 'note';
}

function renderDetails(context: ReportContext, timeline: Timeline, record: ActivityRecord) {
  const { t } = context;
  switch (record.kind) {
    case 'log-note':
      return html`<p>${renderUserText(record.text)}</p>`;
    case 'patrol-scan': {
      const name = renderUserText(getCheckpointName(context, timeline, record.checkpointId));
      const method = record.method === 'manual' && ` · ${t('shift.manual')}`;
      return html`<p><b>${name}</b><span class="muted">${method}</span></p>`;
    }
    case 'access': {
      const fields = [
        record.plate && renderUserText(record.name),
        record.docId && [t('shift.document'), ' ', renderUserText(record.docId)],
        record.destination && [t('shift.destination'), ': ', renderUserText(record.destination)],
      ].map((field) => field && [' · ', field]);
      const title = renderUserText(getVisitorLabel(record));
      return html`<p><b>${title}</b><span class="muted">${fields}</span></p>
        <p>${renderUserText(record.note)}</p>`;
    }
  }
}

/** Lists the photos that the report shows. Each one's number is its index plus 1. */
function listIncludedPhotos({ records, photosById }: Timeline) {
  return records.flatMap((record) => {
    const photo = photosById.get(record.id);
    return photo?.status === 'included' ? [{ record, dataUri: photo.dataUri }] : [];
  });
}

export function renderTimeline(context: ReportContext, timeline: Timeline) {
  const { t, formatters } = context;
  const { records, photosById, unsyncedIds } = timeline;
  const photoIds = listIncludedPhotos(timeline).map(({ record }) => record.id);

  const rows = records.map((record, index) => {
    const previous = records[index - 1];
    const isNewDay = !previous || !isSameDay(previous.occurredAt, record.occurredAt);
    const type = getRecordType(record);
    const number = photoIds.indexOf(record.id) + 1;
    const photoText = number > 0 ? t('shift.photo', { number }) : t('shift.photoNotIncluded');
    return html`<div class="unbroken">
      ${isNewDay && html`<p class="day small">${formatters.formatDate(record.occurredAt)}</p>`}
      <div class="row line">
        <div class="time">${formatters.formatTime(record.occurredAt)}</div>
        <div class="type"><span class="tag ${type}">${t(`shift.${type}`)}</span></div>
        <div>
          <div class="${record.isVoided && 'voided muted'}">
            ${renderDetails(context, timeline, record)}
          </div>
          ${renderCorrection(context, record)}
        </div>
        <div class="aside small">
          <p class="muted">${photosById.has(record.id) && photoText}</p>
          <p class="mark">${unsyncedIds.has(record.id) && t('notSynced')}</p>
        </div>
      </div>
    </div>`;
  });
  const emptyRow = html`<p class="remark muted">${t('shifts:detail.noRecords')}</p>`;
  return renderSection(t('shifts:detail.timeline'), rows.length > 0 ? rows : [emptyRow]);
}

export function renderPhotos({ t, formatters }: ReportContext, timeline: Timeline): Content {
  const figures = listIncludedPhotos(timeline).map(({ record, dataUri }, index) => {
    const subject = record.kind === 'access' ? getVisitorLabel(record) : null;
    const caption = `${formatters.formatTime(record.occurredAt)} · ${t(`shift.${getRecordType(record)}`)}`;
    return html`<div class="photo small">
      <img src="${dataUri}" alt="" />
      <p><b>${t('shift.photo', { number: index + 1 })}</b> · ${caption}</p>
      <p class="muted">${renderUserText(subject)}</p>
    </div>`;
  });
  const rows = renderGrid(figures, PHOTO_COLUMN_COUNT);
  return rows.length > 0 && renderSection(t('shift.photos'), rows);
}
