import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectFacilityById } from '../../store/selectors/account';
import { EditFacilityForm } from './EditFacilityForm';
import { NewFacilityForm } from './NewFacilityForm';

export function FacilityEditorScreen({ navigation, route }: ScreenProps<'FacilityEditor'>) {
  const { t } = useTranslation(['account', 'errors']);
  const facilityId = route.params?.facilityId ?? null;
  const facility = useAppSelector((state) => selectFacilityById(state, facilityId));

  if (facilityId === null) {
    return <NewFacilityForm />;
  }
  return facility ? (
    <EditFacilityForm facility={facility} />
  ) : (
    <Screen title={t('facility.editTitle')} onBack={navigation.goBack}>
      <EmptyState illustration="facility" title={t('errors:code.forbidden')} />
    </Screen>
  );
}
