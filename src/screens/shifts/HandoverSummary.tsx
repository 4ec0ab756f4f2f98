import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import type { Shift } from '../../domain/types';
import { MissedCheckpoints } from './MissedCheckpoints';
import { QueryBanner } from './QueryBanner';
import { SummaryGrid } from './SummaryGrid';
import { useOnSiteCount } from './useOnSiteCount';
import { useShiftActivity } from './useShiftActivity';

/** What the guard recorded in the open `shift`, and what is left for the next one. */
export const HandoverSummary = memo(function HandoverSummary({ shift }: { shift: Shift }) {
  const { t } = useTranslation('shifts');
  const { activity, ...query } = useShiftActivity(shift);
  const onSiteCount = useOnSiteCount(shift.facilityId);
  const queryBanner = (
    <QueryBanner isInline query={query} incompleteMessage={t('detail.incomplete')} />
  );

  if (!activity) {
    return query.errorMessage ? queryBanner : <Skeleton rowCount={2} />;
  }
  const { summary, otherFacilityRecords } = activity;
  return (
    <>
      {queryBanner}
      <SummaryGrid summary={summary} onSiteCount={onSiteCount} />
      {summary.missedCheckpoints.length > 0 && (
        <MissedCheckpoints checkpoints={summary.missedCheckpoints} />
      )}
      {otherFacilityRecords.length > 0 && (
        <Banner isInline message={t('summary.elsewhere', { count: otherFacilityRecords.length })} />
      )}
    </>
  );
});
