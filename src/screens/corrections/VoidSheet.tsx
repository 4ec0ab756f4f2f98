import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '../../components/BottomSheet';
import { FormTextField } from '../../components/FormTextField';
import { SubmitFooter } from '../../components/SubmitFooter';
import { Text } from '../../components/Text';
import type { CorrectableRecord } from '../../domain/corrections';
import { correctionReasonSchema } from '../../domain/validation';
import { useFormSave } from '../../hooks/useFormSave';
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
  const { saveForm, isSaving, errorMessage } = useFormSave(onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voidSchema),
    defaultValues: { correctionReason: '' },
  });

  const voidRecord = handleSubmit(({ correctionReason }) =>
    saveForm(
      () => dispatch(reviseRecord(record, { isVoided: true, correctionReason })),
      t('void.saved'),
    ),
  );

  return (
    <BottomSheet
      title={t('void.title')}
      onClose={onClose}
      footer={
        <SubmitFooter
          variant="destructive"
          label={t('void.confirm')}
          errorMessage={errorMessage}
          isBusy={isSaving}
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
    </BottomSheet>
  );
}
