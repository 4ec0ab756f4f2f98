import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { Loc, Shift } from '../../domain/types';
import { CorrectionActions } from '../corrections/CorrectionActions';
import { VersionHistory } from '../corrections/VersionHistory';
import { DeliveryDetails } from '../records/DeliveryDetails';
import { formatCoordinates } from '../records/formatCoordinates';

/** Where `shift` began and ended, how it reached the server, and its corrections. */
export function ShiftRecordDetails({ shift }: { shift: Shift }) {
  const { t } = useTranslation('shifts');
  const formatLocation = (loc: Loc | null) =>
    loc ? formatCoordinates(loc) : t('detail.noLocation');
  return (
    <>
      <SectionHeader isSubtle title={t('detail.location')} />
      <ListGroup>
        <DetailRow label={t('detail.startLocation')} value={formatLocation(shift.startLoc)} />
        {shift.endAt !== null && (
          <DetailRow label={t('detail.endLocation')} value={formatLocation(shift.endLoc)} />
        )}
      </ListGroup>
      <DeliveryDetails record={shift} />
      <VersionHistory record={shift} />
      <CorrectionActions record={shift} />
    </>
  );
}
