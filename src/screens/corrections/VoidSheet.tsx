import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import type { CorrectableRecord } from '../../domain/corrections';
import { correctionReasonSchema } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { reviseRecord } from '../../store/thunks/records';

const voidSchema = z.object({ correctionReason: correctionReasonSchema });

interface VoidSheetProps {
  record: CorrectableRecord;
  onClose: () => void;
}

/** Asks for the reason and voids `record`. Open while mounted. */
export function VoidSheet({ record, onClose }: VoidSheetProps) {
  const { t } = useTranslation('corrections');
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voidSchema),
    defaultValues: { correctionReason: '' },
  });

  const voidRecord = handleSubmit(({ correctionReason }) =>
    runAction(async () => {
      await dispatch(reviseRecord(record, { isVoided: true, correctionReason }));
      onClose();
      confirmSaved(t('void.saved'));
    }),
  );

  return (
    <BottomSheet
      title={t('void.title')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('void.confirm')}
          isBusy={isBusy}
          onPress={() => void voidRecord()}
        />
      }
    >
      <Text tone="secondary">{t('void.message')}</Text>
      <FormTextField
        control={control}
        name="correctionReason"
        label={t('reason')}
        placeholder={t('void.reasonPlaceholder')}
        autoFocus
        enterKeyHint="done"
      />
      <ErrorText message={errorMessage ?? undefined} />
    </BottomSheet>
  );
}
