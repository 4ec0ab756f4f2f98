import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/createThemedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
  /** No background or border, for use over a camera picture or a photo. */
  isTransparent?: boolean;
  /** Replaces the buttons and the title. */
  children?: ReactNode;
}

/** The top bar. It extends under the status bar. */
export function Header({ title, onBack, onClose, actions, isTransparent, children }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The leading side matches the width of the actions, which keeps the title centred.
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={[!isTransparent && styles.opaque, { paddingTop: insets.top }]}>
      {children ? (
        <View style={[styles.bar, styles.customBar]}>{children}</View>
      ) : (
        <View style={styles.bar}>
          <View style={[styles.side, { width: actionsWidth }]}>
            {onBack && <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
            {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
          </View>
          {title !== undefined && (
            <Text
              role="heading"
              variant="header"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
          )}
          <View
            onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
            style={styles.side}
          >
            {actions}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  opaque: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.accentBorder,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header - 1,
    paddingHorizontal: spacing.xs,
  },
  customBar: { gap: spacing.md, paddingHorizontal: spacing.lg },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  title: { flex: 1 },
}));
