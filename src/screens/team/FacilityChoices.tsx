import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { useTeamFacilities } from './useTeamFacilities';

interface FacilityChoicesProps {
  facilityIds: string[];
  onChange: (facilityIds: string[]) => void;
}

export function FacilityChoices({ facilityIds, onChange }: FacilityChoicesProps) {
  const { t } = useTranslation('team');
  const facilities = useTeamFacilities();

  function toggleFacility(id: string): void {
    const otherIds = facilityIds.filter((otherId) => otherId !== id);
    onChange(facilityIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <>
      <ListGroup>
        {facilities.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            label={name}
            isChecked={facilityIds.includes(id)}
            onPress={() => toggleFacility(id)}
          />
        ))}
      </ListGroup>
      {facilityIds.length === 0 && (
        <Banner isInline tone="warning" message={t('facilities.noneNote')} />
      )}
    </>
  );
}
