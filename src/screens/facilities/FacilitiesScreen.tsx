import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectSupervisedMemberships } from '../../store/selectors/profile';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { CreateFacilityButton } from './CreateFacilityButton';
import { FacilityList } from './FacilityList';

export function FacilitiesScreen({ navigation }: ScreenProps<'Facilities'>) {
  const { t } = useTranslation(['account', 'more']);
  const memberships = useAppSelector(selectSupervisedMemberships);
  useAccountRefresh();

  const openEditor = useCallback(
    (facilityId: string) => navigation.navigate('FacilityEditor', { facilityId }),
    [navigation],
  );

  return (
    <Screen
      title={t('more:links.Facilities')}
      body="plain"
      onBack={navigation.goBack}
      banner={<ConnectionBanner />}
      footer={<CreateFacilityButton variant="primary" />}
    >
      <FacilityList
        memberships={memberships}
        getSubtitle={({ instructions }) => instructions ?? t('facility.noInstructions')}
        onPress={openEditor}
      />
    </Screen>
  );
}
