import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { toIsoTime } from '../../domain/time';
import type { Shift } from '../../domain/types';
import { MAX_LENGTH, optionalNoteSchema } from '../../domain/validation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSave } from '../../hooks/useFormSave';
import { useLocationRequest } from '../../hooks/useLocation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectOpenShift } from '../../store/selectors/records';
import { reviseRecord } from '../../store/thunks/records';
import { clockOut } from '../../store/thunks/shifts';
import { HandoverSummary } from './HandoverSummary';
import { LongShiftBanner } from './LongShiftBanner';
import { ShiftHoursCard } from './ShiftHoursCard';

const handoverSchema = z.object({ handoverNote: optionalNoteSchema });

export function ClockOutScreen({ navigation }: ScreenProps<'ClockOut'>) {
  const { t } = useTranslation('shifts');
  const openShift = useAppSelector(selectOpenShift);
  // Keeps the form drawn from the tap on Clock out until the screen has slid away.
  const [closingShift, setClosingShift] = useState<Shift>();
  const shift = openShift ?? closingShift;

  if (shift) {
    return (
      <HandoverForm
        key={shift.id}
        shift={shift}
        onSaveStart={() => setClosingShift(shift)}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen title={t('handover.title')} onClose={navigation.goBack}>
      <EmptyState
        illustration="shifts"
        title={t('clockOut.noShiftTitle')}
        message={t('clockOut.noShiftMessage')}
        action={{ label: t('history.title'), onPress: () => navigation.replace('ShiftHistory') }}
      />
    </Screen>
  );
}

interface HandoverFormProps {
  shift: Shift;
  onSaveStart(): void;
  onClose(): void;
}

function HandoverForm({ shift, onSaveStart, onClose }: HandoverFormProps) {
  const { t } = useTranslation('shifts');
  const dispatch = useAppDispatch();
  const requestLocation = useLocationRequest();
  const { saveForm, isSaving, errorMessage } = useFormSave();
  const { form, clearDraft } = useDraftForm(`handover/${shift.id}`, zodResolver(handoverSchema), {
    handoverNote: '',
  });
  const [correctedEndMs, setCorrectedEndMs] = useState<number | null>(null);
  const correctedEnd = correctedEndMs !== null && { endAt: toIsoTime(correctedEndMs) };

  async function endShift(handoverNote: string | null): Promise<void> {
    onSaveStart();
    if (correctedEnd) {
      // No location: where the phone is now says nothing about where the shift ended.
      const correctionReason = t('clockOut.correctionReason');
      await dispatch(reviseRecord(shift, { ...correctedEnd, handoverNote, correctionReason }));
    } else {
      const { location } = await requestLocation();
      await dispatch(clockOut(handoverNote, location));
    }
    clearDraft();
  }

  const submitForm = form.handleSubmit(({ handoverNote }) =>
    saveForm(() => endShift(handoverNote), t('clockOut.saved')),
  );

  return (
    <Screen
      title={t('handover.title')}
      onClose={onClose}
      backdrop="surface"
      footer={
        <SubmitFooter
          icon="clock-out"
          label={t('clockOut.action')}
          isBusy={isSaving}
          onPress={() => void submitForm()}
          errorMessage={errorMessage}
        />
      }
    >
      <LongShiftBanner shift={shift} correctedEndMs={correctedEndMs} onChange={setCorrectedEndMs} />
      <ShiftHoursCard shift={{ ...shift, ...correctedEnd }} />
      <HandoverSummary shift={shift} />
      <FormTextField
        control={form.control}
        name="handoverNote"
        label={t('handover.note')}
        isOptional
        multiline
        placeholder={t('clockOut.placeholder')}
        hint={t('clockOut.hint')}
        characterLimit={MAX_LENGTH.note}
      />
    </Screen>
  );
}
