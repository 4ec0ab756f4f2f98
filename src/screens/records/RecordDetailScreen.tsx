import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectFacility } from '../../store/selectors/account';
import { selectCanCorrect } from '../../store/selectors/corrections';
import { selectHasPhoto } from '../../store/selectors/recordDetails';
import { selectLatestVersion } from '../../store/selectors/records';
import { CorrectionActions } from '../corrections/CorrectionActions';
import { VersionHistory } from '../corrections/VersionHistory';
import { OpenVisitCard } from '../onSite/OpenVisitCard';
import { DeliveryDetails } from './DeliveryDetails';
import { getTypeLabel } from './describeRecord';
import { RecordFields } from './RecordFields';
import { RecordPhoto } from './RecordPhoto';
import { RecordSummary } from './RecordSummary';
import { useCloseWhenDiscarded } from './useCloseWhenDiscarded';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>) {
  const { t } = useTranslation('records');
  const record = useAppSelector((state) => selectLatestVersion(state, route.params.record));
  const hasPhoto = useAppSelector((state) => selectHasPhoto(state, record));
  const canCorrect = useAppSelector((state) => selectCanCorrect(state, record));
  // Who is on site is known for the selected facility only, and there may be none.
  const isAtSelectedFacility = useAppSelector(selectFacility)?.id === record.facilityId;
  useCloseWhenDiscarded(record);
  return (
    <Screen
      title={getTypeLabel(record, t)}
      onBack={navigation.goBack}
      footer={canCorrect && <CorrectionActions record={record} />}
    >
      {record.isVoided && (
        <Banner
          isInline
          tone="warning"
          icon="cancel"
          message={t('detail.voided', { reason: record.correctionReason })}
        />
      )}
      <RecordSummary record={record} />
      {hasPhoto && <RecordPhoto record={record} />}
      {isAtSelectedFacility && record.kind === 'access' && record.direction === 'in' && (
        <OpenVisitCard entry={record} />
      )}
      <RecordFields record={record} />
      <DeliveryDetails record={record} />
      <VersionHistory record={record} />
    </Screen>
  );
}
