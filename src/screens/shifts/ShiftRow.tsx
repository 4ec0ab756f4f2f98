import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import { Text } from '../../components/Text';
import { getShiftDurationMs, isCountedShift } from '../../domain/shiftHours';
import type { Shift } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SyncMark } from '../records/SyncMark';
import { useFacilityName } from './useFacilityName';
import { useShiftLabels } from './useShiftLabels';

const TONE_BY_STATUS = {
  open: 'success',
  unfinished: 'warning',
  overlapping: 'danger',
  corrected: 'warning',
  voided: 'danger',
} as const;

interface ShiftRowProps {
  shift: Shift;
  nowMs: number;
  isOverlapping: boolean;
  position: RowPosition;
}

export const ShiftRow = memo(function ShiftRow({
  shift,
  nowMs,
  isOverlapping,
  position,
}: ShiftRowProps) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDayHeading, formatDuration } = useFormat();
  const { times, status: ownStatus } = useShiftLabels(shift);
  const status = isOverlapping ? 'overlapping' : ownStatus;
  const facilityName = useFacilityName(shift.facilityId);
  return (
    <ListRow
      title={formatDayHeading(shift.startAt, nowMs)}
      subtitle={times}
      caption={{ icon: 'office-building-outline', text: facilityName }}
      isStruckThrough={shift.isVoided}
      position={position}
      onPress={() => navigation.navigate('ShiftDetail', { shift })}
      trailing={
        <>
          <View style={styles.amount}>
            {isCountedShift(shift) && (
              <Text variant="labelStrong" isTabular maxFontSizeMultiplier={1.4}>
                {formatDuration(getShiftDurationMs(shift))}
              </Text>
            )}
            {status && (
              <Text
                variant="footnoteStrong"
                tone={TONE_BY_STATUS[status]}
                maxFontSizeMultiplier={1.4}
              >
                {t(`status.${status}`)}
              </Text>
            )}
          </View>
          <SyncMark recordId={shift.id} />
        </>
      }
    />
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  amount: { alignItems: 'flex-end', marginRight: spacing.xs },
}));
