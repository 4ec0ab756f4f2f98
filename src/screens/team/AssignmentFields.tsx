import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ROLES, type Assignment } from '../../domain/members';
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
  const role = roleField.value;
  return (
    <>
      <SectionHeader isSubtle title={t('role.label')} />
      <SegmentedControl
        label={t('role.label')}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}.name`) }))}
        value={role}
        onChange={roleField.onChange}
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
