import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsSupervisor } from '../../store/selectors/account';
import { SignOutRow } from '../account/SignOutRow';
import { PlanCard } from '../subscription/PlanCard';
import { LinkRow } from './LinkRow';
import { PendingSyncRow } from './PendingSyncRow';
import { VersionText } from './VersionText';

export function MoreScreen() {
  const { t } = useTranslation('more');
  const isSupervisor = useAppSelector(selectIsSupervisor);

  return (
    <Screen title={t('title')}>
      <PlanCard />
      <SectionHeader isSubtle title={t('groups.work')} />
      <ListGroup>
        <LinkRow routeName="ShiftHistory" />
        <LinkRow routeName="Export" />
        <PendingSyncRow />
      </ListGroup>
      {isSupervisor && (
        <>
          <SectionHeader isSubtle title={t('groups.supervisor')} />
          <ListGroup>
            <LinkRow routeName="Facilities" />
            <LinkRow routeName="Checkpoints" />
            <LinkRow routeName="Members" />
            <LinkRow routeName="InviteMember" />
          </ListGroup>
        </>
      )}
      <SectionHeader isSubtle title={t('groups.settings')} />
      <ListGroup>
        <LinkRow routeName="Account" />
        <LinkRow routeName="Permissions" />
        <LinkRow routeName="Appearance" />
        <LinkRow routeName="Privacy" />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
      <VersionText />
    </Screen>
  );
}
