import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import { getShiftDurationMs } from '../../domain/shiftHours';
import type { AccessRecord, DutyRecord, Shift } from '../../domain/types';
import { isCorrected } from '../../domain/versions';
import { getVisitorLabel } from '../../domain/visitorKeys';
import type { Formatters } from '../../i18n/createFormatters';
import { formatEndTime } from '../../services/reports/formatShiftTimes';
import type { Tone } from '../../styles/theme';

export const ICON_BY_SUBJECT = { person: 'account-outline', vehicle: 'car-outline' } as const;

export interface RecordDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

export interface DescriptionContext {
  t: TFunction<'records'>;
  formatters: Formatters;
  /** For a patrol scan. */
  checkpointName?: string;
  /** For an exit whose entry is known. */
  timeOnSiteMs?: number;
  hasPhoto: boolean;
}

interface Summary extends Omit<RecordDescription, 'subtitle'> {
  details: (string | null | false)[];
}

export function getTypeLabel(record: DutyRecord, t: TFunction<'records'>): string {
  return t(`type.${record.kind === 'access' ? record.direction : record.kind}`);
}

function summarizeAccess(record: AccessRecord, context: DescriptionContext): Summary {
  const { t, formatters, timeOnSiteMs } = context;
  const isVehicle = record.subject === 'vehicle';
  return {
    title: getVisitorLabel(record),
    details: [
      isVehicle && record.name,
      timeOnSiteMs === undefined
        ? record.destination
        : t('row.onSite', { duration: formatters.formatElapsedTime(timeOnSiteMs) }),
    ],
    icon: ICON_BY_SUBJECT[record.subject],
    tone: record.direction === 'in' ? 'success' : 'accent',
  };
}

function summarizeShift(shift: Shift, { t, formatters }: DescriptionContext): Summary {
  if (shift.endAt === null) {
    const details = [!shift.isVoided && t('row.stillOpen')];
    return { title: t('row.clockedIn'), details, icon: 'clock-in', tone: 'neutral' };
  }
  return {
    title: `${formatters.formatTime(shift.startAt)} – ${formatEndTime(formatters, shift.startAt, shift.endAt)}`,
    details: [formatters.formatDuration(getShiftDurationMs(shift))],
    icon: 'clock-out',
    tone: 'neutral',
  };
}

function summarizeRecord(record: DutyRecord, context: DescriptionContext): Summary {
  const { t, checkpointName, hasPhoto } = context;
  switch (record.kind) {
    case 'access':
      return summarizeAccess(record, context);
    case 'shift':
      return summarizeShift(record, context);
    case 'patrol-scan':
      return {
        title: checkpointName ?? t('row.unknownCheckpoint'),
        details: [record.method === 'manual' && t('row.pickedFromList')],
        icon: 'qrcode-scan',
        tone: 'patrol',
      };
    case 'log-note':
      return {
        title: record.text,
        details: [hasPhoto && t('row.photo')],
        icon: 'note-edit-outline',
        tone: 'warning',
      };
    case 'chat-message':
      return { title: record.text, details: [], icon: 'message-outline', tone: 'neutral' };
  }
}

/** Returns the texts and the tile of a record's row. A note's title is its whole text. */
export function describeRecord(record: DutyRecord, context: DescriptionContext): RecordDescription {
  const { t } = context;
  const { title, details, icon, tone } = summarizeRecord(record, context);
  const subtitle = [
    record.isVoided ? t('row.voided') : isCorrected(record) && t('row.corrected'),
    getTypeLabel(record, t),
    ...details,
  ]
    .filter(Boolean)
    .join(' · ');
  return { title, subtitle, icon, tone: record.isVoided ? 'neutral' : tone };
}
