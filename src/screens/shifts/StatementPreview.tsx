import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { groupShifts, sumShifts, type ShiftGroup } from '../../domain/shiftHours';
import type { Shift } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { formatDecimalHours } from '../../services/reports/formatShiftTimes';
import { HoursCard } from './HoursCard';
import { useFacilityName } from './useFacilityName';

interface StatementPreviewProps {
  /** The counted shifts of the period, at every facility. */
  shifts: readonly Shift[];
  excludedFacilityIds: readonly string[];
  onToggleFacility(facilityId: string): void;
}

/** The total of an hours statement, and the facilities that it can include. */
export function StatementPreview({
  shifts,
  excludedFacilityIds,
  onToggleFacility,
}: StatementPreviewProps) {
  const { t } = useTranslation('shifts');
  const formatters = useFormat();
  const total = sumShifts(
    shifts.filter((shift) => !excludedFacilityIds.includes(shift.facilityId)),
  );
  const hours = t('statement.decimalHours', {
    hours: formatDecimalHours(formatters, total.durationMs),
  });
  return (
    <>
      <HoursCard
        label={t('statement.total')}
        icon="file-document-outline"
        durationMs={total.durationMs}
        details={[`${hours} · ${t('shiftCount', { count: total.shiftCount })}`]}
      />
      <SectionHeader isSubtle title={t('statement.facilities')} />
      <ListGroup>
        {groupShifts(shifts, (shift) => shift.facilityId).map((group) => (
          <FacilityChoice
            key={group.key}
            group={group}
            isChecked={!excludedFacilityIds.includes(group.key)}
            onPress={() => onToggleFacility(group.key)}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface FacilityChoiceProps {
  group: ShiftGroup<string>;
  isChecked: boolean;
  onPress(): void;
}

function FacilityChoice({ group, ...choiceProps }: FacilityChoiceProps) {
  const { t } = useTranslation('shifts');
  const { formatDuration } = useFormat();
  return (
    <ChoiceRow
      {...choiceProps}
      role="checkbox"
      label={useFacilityName(group.key)}
      description={`${formatDuration(group.durationMs)} · ${t('shiftCount', { count: group.shiftCount })}`}
    />
  );
}
