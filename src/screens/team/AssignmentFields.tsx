import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ROLES, type Assignment } from '../../domain/members';
import type { Role } from '../../domain/types';
import { FacilityChoices } from './FacilityChoices';
import { ROLE_APPEARANCES } from './roleAppearance';

/**
 * The `role` and `facilityIds` fields of the enclosing `FormProvider`. The role is compact, so that
 * the preselected facility is in view before the form is sent.
 */
export function AssignmentFields() {
  const { t } = useTranslation('team');
  const roleField = useController<Assignment, 'role'>({ name: 'role' }).field;
  const facilitiesField = useController<Assignment, 'facilityIds'>({ name: 'facilityIds' }).field;
  const { defaultValues } = useFormState<Assignment>();
  const role = roleField.value;

  function changeRole(nextRole: Role): void {
    roleField.onChange(nextRole);
    // A supervisor has every facility, which would show a client the other clients' records.
    if (nextRole === 'client' && role !== 'client' && defaultValues?.role === 'supervisor') {
      facilitiesField.onChange([]);
    }
  }

  return (
    <>
      <SectionHeader isSubtle title={t('role.label')} />
      <SegmentedControl
        label={t('role.label')}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}.name`) }))}
        value={role}
        onChange={changeRole}
      />
      <Banner isInline icon={ROLE_APPEARANCES[role].icon} message={t(`role.${role}.description`)} />
      <SectionHeader isSubtle title={t('facilities.label')} />
      {role === 'supervisor' ? (
        <Text variant="secondary">{t('facilities.supervisorNote')}</Text>
      ) : (
        <FacilityChoices facilityIds={facilitiesField.value} onChange={facilitiesField.onChange} />
      )}
    </>
  );
}
