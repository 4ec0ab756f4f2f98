import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const CANVAS_WIDTH = 322;
const CANVAS_HEIGHT = 270;
/** What the logo, headline and buttons of the welcome screen take from the window's height. */
const RESERVED_HEIGHT = 460;
const MIN_SCALE = 0.55;

const CARDS = [
  {
    textKey: 'vehicleEntry',
    icon: 'car-outline',
    tone: 'success',
    time: '22:38',
    left: 0,
    top: 26,
  },
  { textKey: 'checkpoint', icon: 'qrcode-scan', tone: 'patrol', time: '22:15', left: 56, top: 102 },
  {
    textKey: 'note',
    icon: 'note-edit-outline',
    tone: 'warning',
    time: '21:52',
    left: 16,
    top: 178,
  },
] as const;

/** Three floating record cards. Decorative; it scales as a picture on a short phone. */
export function WelcomeIllustration() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const heightScale = Math.max(MIN_SCALE, (height - RESERVED_HEIGHT) / CANVAS_HEIGHT);
  const scale = Math.min(1, heightScale, (width - 48) / CANVAS_WIDTH);

  return (
    <View aria-hidden style={[styles.container, { height: CANVAS_HEIGHT * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={styles.backdrop} />
        {CARDS.map(({ textKey, icon, tone, time, left, top }) => (
          <View key={textKey} style={[styles.card, { left, top }]}>
            <IconTile icon={icon} tone={tone} />
            <Text
              variant="bodyStrong"
              allowFontScaling={false}
              numberOfLines={2}
              style={styles.title}
            >
              {t(`illustration.${textKey}`)}
            </Text>
            <Text variant="footnote" tone="secondary" allowFontScaling={false}>
              {formatTime(`2000-01-01T${time}`)}
            </Text>
            <Icon name="check" size={16} tone="secondary" />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
  },
  backdrop: {
    width: CANVAS_HEIGHT,
    height: CANVAS_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: tones.accent.background,
  },
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    width: 266,
    height: 68,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  title: { flex: 1, marginLeft: spacing.sm },
}));
