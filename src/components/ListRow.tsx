import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { ForegroundTone, Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowFrame, type RowPosition } from './RowFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: ForegroundTone;
  /** One line under the subtitle, such as the author. */
  caption?: { icon: IconName; text: string };
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Static content at the trailing edge: a time, a badge, a chevron. */
  trailing?: ReactNode;
  /** Controls at the trailing edge, outside the row's own target. */
  action?: ReactNode;
  /** Content under the row, such as a pair of buttons. */
  footer?: ReactNode;
  isStruckThrough?: boolean;
  /** Line limit of the title and of the subtitle; 0 is no limit. */
  maxLineCount?: number;
  position?: RowPosition;
  onPress?: () => void;
  /** Replaces the row's text for screen readers. */
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleTone = 'secondary',
  caption,
  icon,
  tone,
  leading,
  trailing,
  action,
  footer,
  isStruckThrough,
  maxLineCount = 2,
  position,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps) {
  const styles = useStyles();
  const numberOfLines = maxLineCount || undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={isStruckThrough ? 'secondary' : 'default'}
          numberOfLines={numberOfLines}
          style={isStruckThrough && styles.struckThrough}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone={subtitleTone} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {caption && (
          <View style={styles.caption}>
            <Icon name={caption.icon} size={14} tone="secondary" />
            <Text variant="footnote" tone="secondary" numberOfLines={1} style={styles.texts}>
              {caption.text}
            </Text>
          </View>
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return (
    <RowFrame position={position}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            role="button"
            aria-label={ariaLabel}
            onPress={onPress}
            feedback="highlight"
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible role="group" aria-label={ariaLabel} style={styles.content}>
            {content}
          </View>
        )}
        {action ? <View style={[styles.trailing, styles.action]}>{action}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </RowFrame>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row - 1,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  struckThrough: { textDecorationLine: 'line-through' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { paddingRight: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
