import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { DAY_MS } from '../../domain/time';
import type { Shift } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useEnvironment';
import { useFacility } from '../../hooks/useFacility';
import { useLocationRequest } from '../../hooks/useLocation';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectFacilityById } from '../../store/selectors/account';
import { selectOpenShift } from '../../store/selectors/records';
import { clockIn } from '../../store/thunks/shifts';
import { ShiftCardFrame } from './ShiftCardFrame';
import { ShiftTimer } from './ShiftTimer';

function OffShiftCard() {
  const { t } = useTranslation('home');
  const { formatTime } = useFormat();
  const dispatch = useAppDispatch();
  const checkCanRecord = useRecordingGuard();
  const requestLocation = useLocationRequest();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();

  async function startShift(): Promise<void> {
    const { location } = await requestLocation();
    const shift = await dispatch(clockIn(location));
    confirmSaved(t('shift.clockedIn', { time: formatTime(shift.startAt) }));
  }

  return (
    <ShiftCardFrame
      isOnShift={false}
      statusText={t('shift.off')}
      button={
        <Button
          label={t('shift.clockIn')}
          icon="clock-in"
          isBusy={isBusy}
          onPress={() => checkCanRecord() && runAction(startShift)}
        />
      }
    >
      <Text variant="title">{t('shift.ready')}</Text>
      <ErrorText message={errorMessage} />
    </ShiftCardFrame>
  );
}

function OnShiftCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDateTime, formatTime } = useFormat();
  const elapsedMs = useDevice().clock.getTimeMs() - Date.parse(shift.startAt);
  const formatStart = elapsedMs < DAY_MS ? formatTime : formatDateTime;
  const isElsewhere = useFacility().id !== shift.facilityId;
  const facility = useAppSelector((state) => selectFacilityById(state, shift.facilityId)?.name);
  return (
    <ShiftCardFrame
      isOnShift
      statusText={t('shift.since', { time: formatStart(shift.startAt) })}
      button={
        <Button
          label={t('shift.clockOut')}
          icon="clock-out"
          variant="inverse"
          onPress={() => navigation.navigate('ClockOut')}
        />
      }
    >
      <ShiftTimer startAt={shift.startAt} />
      {isElsewhere && (
        <Text variant="label" tone="onPrimary">
          {t('shift.elsewhere', { facility })}
        </Text>
      )}
    </ShiftCardFrame>
  );
}

/** Offers Clock in or Clock out, never both: a user has one open shift across all facilities. */
export function ShiftCard() {
  const shift = useAppSelector(selectOpenShift);
  return shift ? <OnShiftCard shift={shift} /> : <OffShiftCard />;
}
