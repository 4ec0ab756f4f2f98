import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { FullScreenModal } from '../../components/FullScreenModal';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Illustration } from '../../components/illustrations/Illustration';
import { Text } from '../../components/Text';
import type { PermissionName } from '../../device/permissions';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** In a shorter window, at the normal text size, the explanation needs the illustration's space. */
const MIN_ILLUSTRATED_HEIGHT = 660;
const POINTS = ['firstUse', 'secondUse', 'limit'] as const;
const POINT_ICONS = {
  camera: { firstUse: 'qrcode-scan', secondUse: 'image-outline', limit: 'lock-outline' },
  location: {
    firstUse: 'map-marker-check-outline',
    secondUse: 'crosshairs-gps',
    limit: 'lock-outline',
  },
} as const;

interface PrimerProps {
  name: PermissionName;
  onAnswer: (isAccepted: boolean) => void;
}

/** Explains why the app needs the permission `name`, before the system prompt. */
export function Primer({ name, onAnswer }: PrimerProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_ILLUSTRATED_HEIGHT;
  const title = t(`primer.${name}.title`);
  const declinePrimer = () => onAnswer(false);
  return (
    <FullScreenModal label={title} onClose={declinePrimer}>
      <Header onClose={declinePrimer} isTransparent />
      <ScrollView contentContainerStyle={styles.content}>
        {!isCompact && <Illustration name={name} />}
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        {POINTS.map((point) => (
          <View key={point} style={styles.point}>
            <IconTile icon={POINT_ICONS[name][point]} />
            <Text style={styles.pointText}>{t(`primer.${name}.${point}`)}</Text>
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, isCompact && styles.divided]}>
        <Text variant="secondary" tone="secondary" align="center" maxFontSizeMultiplier={1.4}>
          {t('primer.optional')}
        </Text>
        <Button label={t('common:actions.continue')} onPress={() => onAnswer(true)} />
        <Button label={t('common:actions.notNow')} variant="secondary" onPress={declinePrimer} />
      </View>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  title: { marginBottom: spacing.xs },
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  pointText: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
