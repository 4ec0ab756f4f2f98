import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { MemberList } from './MemberList';
import { MembersPlaceholder } from './MembersPlaceholder';
import { useMembers } from './useMembers';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useTranslation('team');
  const query = useMembers();
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      body="plain"
      banner={<ConnectionBanner />}
      footer={
        query.data && (
          <Button
            label={t('invite.title')}
            icon="account-plus-outline"
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      {query.data ? <MemberList members={query.data} /> : <MembersPlaceholder query={query} />}
    </Screen>
  );
}
