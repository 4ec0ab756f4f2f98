import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/ThemeProvider';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** At the normal text size. An inline banner moves its action under a narrower message. */
const MIN_MESSAGE_WIDTH = 190;

const APPEARANCES = {
  info: { colorTone: 'accent', defaultIcon: 'information-outline' },
  success: { colorTone: 'success', defaultIcon: 'check-circle-outline' },
  warning: { colorTone: 'warning', defaultIcon: 'alert-outline' },
  danger: { colorTone: 'danger', defaultIcon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  message: string;
  /** A 'danger' message is announced. */
  tone?: keyof typeof APPEARANCES;
  icon?: IconName;
  action?: ButtonAction;
  /** Rounded, for use among content. The default spans the screen's `banner` slot. */
  isInline?: boolean;
}

export function Banner({ message, tone = 'info', icon, action, isInline }: BannerProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { colorTone, defaultIcon } = APPEARANCES[tone];
  // A pinned banner does not scroll, so large text must not let it fill the screen.
  const maxFontScale = isInline ? undefined : 1.4;
  const backgroundColor = useTheme().tones[colorTone].background;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.banner, isInline && styles.inline, { backgroundColor }]}>
      <View style={[styles.content, isInline && { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon ?? defaultIcon} size={18} tone={colorTone} />
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="label"
          tone={colorTone}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, isInline && styles.inlineAction]}
        >
          <Text
            variant="labelStrong"
            tone={colorTone}
            align="right"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  inline: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: 9 },
  action: { justifyContent: 'center', maxWidth: '40%' },
  inlineAction: { maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
}));
