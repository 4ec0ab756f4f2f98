import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectFacility } from '../../store/selectors/account';
import { selectIsSupervisorAnywhere } from '../../store/selectors/profile';
import { LinkRow } from '../more/LinkRow';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'more']);
  const { isLoaded, memberships } = useAppSelector((state) => state.account);
  const isSupervisor = useAppSelector(selectIsSupervisorAnywhere);
  const hasMoreTab = useAppSelector((state) => selectFacility(state) !== undefined);

  return (
    <Screen
      title={t('more:links.Account')}
      onBack={navigation.goBack}
      banner={<ConnectionBanner />}
    >
      {isLoaded && (
        <>
          <ProfileCard />
          <SectionHeader isSubtle title={t('organizations')} />
          <ListGroup>
            {memberships.map(({ orgId, organizationName, role, active }) => (
              <ListRow
                key={orgId}
                icon="domain"
                tone={active ? 'accent' : 'neutral'}
                title={organizationName}
                subtitle={active ? t(`roles.${role}`) : t('deactivated')}
              />
            ))}
            {!isSupervisor && <LinkRow routeName="CreateOrganization" />}
          </ListGroup>
        </>
      )}
      {!hasMoreTab && (
        <ListGroup>
          <LinkRow routeName="Appearance" />
          <LinkRow routeName="Privacy" />
        </ListGroup>
      )}
      <ListGroup>
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <SettingsRow
          icon="trash-can-outline"
          label={t('deletion.title')}
          isDanger
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
