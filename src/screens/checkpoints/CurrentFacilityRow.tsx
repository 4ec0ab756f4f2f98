import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useFacility } from '../../hooks/useFacility';
import { useAppSelector } from '../../hooks/useStore';

/** Names the facility that the checkpoints belong to. Draws nothing for a user with only one. */
export function CurrentFacilityRow() {
  const { t } = useTranslation('checkpoints');
  const navigation = useNavigation();
  const { name } = useFacility();
  const hasOtherFacility = useAppSelector((state) => state.account.facilities.length > 1);
  if (!hasOtherFacility) {
    return null;
  }
  return (
    <ListGroup>
      <SettingsRow
        icon="office-building-outline"
        label={name}
        value={t('list.switchFacility')}
        onPress={() => navigation.navigate('FacilityPicker')}
      />
    </ListGroup>
  );
}
