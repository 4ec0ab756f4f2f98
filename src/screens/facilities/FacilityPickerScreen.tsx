import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import type { Facility, Membership } from '../../domain/types';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectFacility } from '../../store/selectors/account';
import { selectIsSupervisorAnywhere } from '../../store/selectors/profile';
import { selectOpenShift } from '../../store/selectors/records';
import { setSelectedFacilityId } from '../../store/slices/account';
import { AccountLinks } from '../account/AccountLinks';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { CreateFacilityButton } from './CreateFacilityButton';
import { FacilityList } from './FacilityList';
import { NoFacilities } from './NoFacilities';

/** The first screen while no facility is selected, and afterwards the way to switch. */
export function FacilityPickerScreen({ navigation }: ScreenProps<'FacilityPicker'>) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const accountRefresh = useAccountRefresh();
  const { isLoaded, memberships, facilities } = useAppSelector((state) => state.account);
  const selectedId = useAppSelector((state) => selectFacility(state)?.id);
  const shiftFacilityId = useAppSelector((state) => selectOpenShift(state)?.facilityId);
  const isSupervisor = useAppSelector(selectIsSupervisorAnywhere);

  const pickFacility = useCallback(
    (facilityId: string) =>
      facilityId === selectedId ? navigation.goBack() : dispatch(setSelectedFacilityId(facilityId)),
    [dispatch, navigation, selectedId],
  );

  function getSubtitle(facility: Facility, membership: Membership): string {
    if (!membership.active) {
      return t('deactivated');
    }
    return facility.id === shiftFacilityId ? t('facility.onShift') : t(`roles.${membership.role}`);
  }

  if (facilities.length === 0) {
    // A guard who has lost every facility may still need the hours worked there.
    const isGuard = isLoaded && !isSupervisor;
    return (
      <Screen title={t('picker.title')} banner={<ConnectionBanner />}>
        <NoFacilities {...accountRefresh} />
        <AccountLinks canStartOrganization={isGuard} hasShiftHistory={isGuard} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('picker.title')}
      body="plain"
      onClose={selectedId ? navigation.goBack : undefined}
      footer={isSupervisor && <CreateFacilityButton variant="secondary" />}
    >
      <FacilityList
        memberships={memberships}
        footer={selectedId ? undefined : <AccountLinks />}
        getSubtitle={getSubtitle}
        onPress={pickFacility}
      />
    </Screen>
  );
}
