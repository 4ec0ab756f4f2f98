import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components/FormTextField';
import type { LogNote } from '../../domain/types';
import { MAX_LENGTH, noteTextSchema } from '../../domain/validation';
import { readValidValues } from '../../hooks/readValidValues';
import { useDraftForm } from '../../hooks/useDraftForm';
import { CorrectionForm } from './CorrectionForm';
import { getDraftName } from './getDraftName';

const noteFieldsSchema = z.object({ text: noteTextSchema });

export function NoteCorrection({ record }: { record: LogNote }) {
  const { t } = useTranslation('notes');
  const { form, ...draft } = useDraftForm(
    getDraftName(record, 'fields'),
    zodResolver(noteFieldsSchema),
    { text: record.text },
  );
  return (
    <CorrectionForm
      record={record}
      kindForm={{ ...draft, readFields: () => readValidValues(form) }}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('text')}
        characterLimit={MAX_LENGTH.note}
        multiline
      />
    </CorrectionForm>
  );
}
