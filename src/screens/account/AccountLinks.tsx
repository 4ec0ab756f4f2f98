import { ListGroup } from '../../components/ListGroup';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsyncedCount } from '../../store/selectors/outbox';
import { LinkRow } from '../more/LinkRow';
import { PendingSyncRow } from '../more/PendingSyncRow';
import { SignOutRow } from './SignOutRow';

interface AccountLinksProps {
  canStartOrganization?: boolean;
  hasShiftHistory?: boolean;
}

/** Replaces the More tab on the screens that come before a facility is selected. */
export function AccountLinks({ canStartOrganization, hasShiftHistory }: AccountLinksProps) {
  const hasUnsynced = useAppSelector((state) => selectUnsyncedCount(state) > 0);
  return (
    <ListGroup>
      {hasUnsynced && <PendingSyncRow />}
      {hasShiftHistory && <LinkRow routeName="ShiftHistory" />}
      {canStartOrganization && <LinkRow routeName="CreateOrganization" />}
      <LinkRow routeName="Account" />
      <SignOutRow />
    </ListGroup>
  );
}
