import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { PermissionCard } from './PermissionCard';

export function PermissionsScreen({ navigation }: ScreenProps<'Permissions'>) {
  const { t } = useTranslation('more');
  return (
    <Screen title={t('links.Permissions')} onBack={navigation.goBack}>
      <Banner isInline message={t('permissions.intro')} />
      <PermissionCard name="camera" />
      <PermissionCard name="location" />
    </Screen>
  );
}
