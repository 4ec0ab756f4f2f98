import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useControlRowStyles } from '../../components/useControlRowStyles';
import type { AccessFormValues } from '../../domain/validation';

const DIRECTIONS = ['in', 'out'] as const;
const SUBJECTS = ['person', 'vehicle'] as const;

/** Entry or exit, and person or vehicle. */
export function AccessTypeControls() {
  const { t } = useTranslation('access');
  const styles = useControlRowStyles();
  const direction = useController<AccessFormValues, 'direction'>({ name: 'direction' }).field;
  const subject = useController<AccessFormValues, 'subject'>({ name: 'subject' }).field;
  const { clearErrors } = useFormContext<AccessFormValues>();

  function changeSubject(value: AccessFormValues['subject']): void {
    subject.onChange(value);
    // The subject decides which of the two is required.
    clearErrors(['plate', 'name']);
  }

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('direction.label')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`direction.${value}`) }))}
        value={direction.value}
        onChange={direction.onChange}
        style={styles.control}
      />
      <SegmentedControl
        label={t('subject.label')}
        options={SUBJECTS.map((value) => ({ value, label: t(`subject.${value}`) }))}
        value={subject.value}
        onChange={changeSubject}
        style={styles.control}
      />
    </View>
  );
}
