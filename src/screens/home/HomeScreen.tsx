import { Screen } from '../../components/Screen';
import { SetupCard } from '../facilities/SetupCard';
import { StatusBanner } from '../sync/StatusBanner';
import { SyncBadge } from '../sync/SyncBadge';
import { FacilitySwitcher } from './FacilitySwitcher';
import { LatestRecords } from './LatestRecords';
import { QuickActions } from './QuickActions';
import { ShiftCard } from './ShiftCard';
import { ShiftOverview } from './ShiftOverview';

/** Each part reads its own data, so a change re-renders only the part that shows it. */
export function HomeScreen() {
  return (
    <Screen
      headerContent={
        <>
          <FacilitySwitcher />
          <SyncBadge />
        </>
      }
      banner={<StatusBanner />}
    >
      <QuickActions />
      <ShiftCard />
      <SetupCard />
      <ShiftOverview />
      <LatestRecords />
    </Screen>
  );
}
