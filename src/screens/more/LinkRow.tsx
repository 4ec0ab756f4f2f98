import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/SettingsRow';

const ICON_BY_ROUTE = {
  ShiftHistory: 'history',
  Export: 'tray-arrow-up',
  PendingSync: 'cloud-sync-outline',
  Facilities: 'office-building-outline',
  Checkpoints: 'qrcode',
  Members: 'account-group-outline',
  InviteMember: 'account-plus-outline',
  Account: 'account-circle-outline',
  CreateOrganization: 'briefcase-plus-outline',
  Permissions: 'shield-lock-outline',
  Appearance: 'palette-outline',
  Privacy: 'lock-outline',
} as const;

interface LinkRowProps {
  routeName: keyof typeof ICON_BY_ROUTE;
  value?: string;
}

/** A settings row that opens the screen `routeName`. */
export function LinkRow({ routeName, value }: LinkRowProps) {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={ICON_BY_ROUTE[routeName]}
      label={t(`links.${routeName}`)}
      value={value}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
