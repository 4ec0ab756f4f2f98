import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import type { CorrectableRecord } from '../../domain/corrections';
import { CorrectionTimes } from './CorrectionTimes';
import { useCorrectionForm, type KindForm } from './useCorrectionForm';

interface CorrectionFormProps<Corrected> {
  record: Corrected;
  kindForm?: KindForm<Corrected>;
  /** The fields of `kindForm`. */
  children?: ReactNode;
}

export function CorrectionForm<Corrected extends CorrectableRecord>({
  record,
  kindForm,
  children,
}: CorrectionFormProps<Corrected>) {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const { form, saveCorrection, isSaving, errorMessage } = useCorrectionForm(record, kindForm);
  const kind: CorrectableRecord['kind'] = record.kind;
  return (
    <Screen
      title={t(`title.${kind}`)}
      ground="surface"
      onClose={navigation.goBack}
      footer={
        <SubmitFooter
          label={t('save')}
          isBusy={isSaving}
          onPress={() => void saveCorrection()}
          errorMessage={errorMessage}
        />
      }
    >
      {children}
      <CorrectionTimes record={record} control={form.control} />
      <FormTextField
        control={form.control}
        name="correctionReason"
        label={t('reason')}
        icon="comment-text-outline"
        placeholder={t(`reasonPlaceholder.${kind}`)}
        hint={t('explanation')}
        enterKeyHint="done"
      />
    </Screen>
  );
}
