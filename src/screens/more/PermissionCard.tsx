import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { PermissionName } from '../../device/permissions';
import { useDevice } from '../../hooks/useEnvironment';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePermission } from '../../hooks/usePermission';
import { createThemedStyles } from '../../styles/createThemedStyles';

const ICON_BY_PERMISSION = { camera: 'camera-outline', location: 'map-marker-outline' } as const;

const BADGE_BY_STATUS = {
  granted: { tone: 'success', icon: 'check' },
  requestable: { tone: 'neutral', icon: 'minus' },
  blocked: { tone: 'warning', icon: 'cancel' },
  unavailable: { tone: 'neutral', icon: 'cancel' },
} as const;

export function PermissionCard({ name }: { name: PermissionName }) {
  const { t } = useTranslation(['more', 'common']);
  const styles = useStyles();
  const { permissions } = useDevice();
  const { status, requestPermission } = usePermission(name);
  const showErrorToast = useErrorToast();
  const title = t(`permissions.${name}.name`);
  const settingsLabel = t('common:actions.openSettings');

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={ICON_BY_PERMISSION[name]} />
        <View style={styles.titleRow}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {status && (
            <Badge
              isCompact
              {...BADGE_BY_STATUS[status]}
              label={t(`permissions.status.${status}`)}
            />
          )}
        </View>
      </View>
      <Text>{t(`permissions.${name}.purpose`)}</Text>
      <Text variant="secondary" tone="secondary">
        {t(`permissions.${name}.without`)}
      </Text>
      {status === 'requestable' && (
        <Button
          isCompact
          label={t(`permissions.${name}.allow`)}
          onPress={() => void requestPermission().catch(showErrorToast)}
        />
      )}
      {(status === 'granted' || status === 'blocked') && (
        <Button
          variant="tinted"
          isCompact
          icon="cog-outline"
          label={settingsLabel}
          aria-label={`${settingsLabel}, ${title}`}
          onPress={() => void permissions.openSettings().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
