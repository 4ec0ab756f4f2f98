import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider } from 'react-hook-form';

import { getCorrectedAccessFields } from '../../domain/corrections';
import type { AccessRecord } from '../../domain/types';
import { accessSchema } from '../../domain/validation';
import { readValidValues } from '../../hooks/readValidValues';
import { useDraftForm } from '../../hooks/useDraftForm';
import { AccessFields } from '../access/AccessFields';
import { getAccessFormValues } from '../access/accessFormValues';
import { CorrectionForm } from './CorrectionForm';
import { getDraftName } from './getDraftName';

export function AccessCorrection({ record }: { record: AccessRecord }) {
  const { form, ...draft } = useDraftForm(
    getDraftName(record, 'fields'),
    zodResolver(accessSchema),
    getAccessFormValues(record),
  );

  async function readFields() {
    const fields = await readValidValues(form);
    return fields && getCorrectedAccessFields(record, fields);
  }

  return (
    <CorrectionForm record={record} kindForm={{ ...draft, readFields }}>
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </CorrectionForm>
  );
}
