import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftBanner } from '../../components/DraftBanner';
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
  const { form, isDraftRestored, resetCorrection, saveCorrection, isSaving, errorMessage } =
    useCorrectionForm(record, kindForm);
  const kind: CorrectableRecord['kind'] = record.kind;
  return (
    <Screen
      title={t(`title.${kind}`)}
      backdrop="surface"
      onClose={navigation.goBack}
      banner={isDraftRestored && <DraftBanner onClear={resetCorrection} />}
      footer={
        <SubmitFooter
          label={t('save')}
          isBusy={isSaving}
          onPress={() => void saveCorrection()}
          errorMessage={errorMessage}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="correctionReason"
        label={t('reason')}
        icon="comment-text-outline"
        placeholder={t(`reasonPlaceholder.${kind}`)}
        hint={t('explanation')}
        enterKeyHint="done"
      />
      {children}
      <CorrectionTimes record={record} control={form.control} />
    </Screen>
  );
}
