import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { ROLES, type Assignment } from '../../domain/members';
import { FacilityChoices } from './FacilityChoices';
import { ROLE_APPEARANCES } from './roleAppearance';

/** The `role` and `facilityIds` fields of the enclosing `FormProvider`. */
export function AssignmentFields() {
  const { t } = useTranslation('team');
  const roleField = useController<Assignment, 'role'>({ name: 'role' }).field;
  const facilitiesField = useController<Assignment, 'facilityIds'>({ name: 'facilityIds' }).field;
  return (
    <>
      <SectionHeader isSubtle title={t('role.label')} />
      <ListGroup radioGroupLabel={t('role.label')}>
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            role="radio"
            icon={ROLE_APPEARANCES[role].icon}
            label={t(`role.${role}.name`)}
            description={t(`role.${role}.description`)}
            isChecked={role === roleField.value}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </ListGroup>
      <SectionHeader isSubtle title={t('facilities.label')} />
      {roleField.value === 'supervisor' ? (
        <Banner isInline message={t('facilities.supervisorNote')} />
      ) : (
        <FacilityChoices facilityIds={facilitiesField.value} onChange={facilitiesField.onChange} />
      )}
    </>
  );
}
