import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/createThemedStyles';
import { FormScrollView } from './FormScrollView';
import { Header, type HeaderProps } from './Header';
import { KeyboardSpacer } from './KeyboardSpacer';
import { useToast, useToastOffset } from './ToastProvider';

interface ScreenProps extends Pick<HeaderProps, 'title' | 'onBack' | 'onClose' | 'actions'> {
  /** Replaces the header's buttons and title. */
  headerContent?: ReactNode;
  /** A `Banner`, pinned under the header. */
  banner?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** 'background' is grey, for cards and lists; 'surface' is white, for forms. */
  backdrop?: 'background' | 'surface';
  /** 'scroll' pads and spaces its children. 'plain' does neither, for a list that scrolls itself. */
  body?: 'scroll' | 'plain';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of every screen. Inside the tab navigator it leaves the bottom inset to the tab bar. */
export function Screen({
  headerContent,
  banner,
  footer,
  backdrop = 'background',
  body = 'scroll',
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const hasHeader = Boolean(headerContent) || Object.values(headerProps).some(Boolean);
  useToastOffset(tabBarHeight ?? insets.bottom, footer ? footerHeight : 0);

  // The confirmation of the previous save would cover the fields of the form that opens next.
  const { hideNonErrorToast } = useToast();
  const isClosableForm = backdrop === 'surface' && headerProps.onClose !== undefined;
  useEffect(() => {
    if (isClosableForm) hideNonErrorToast();
  }, [hideNonErrorToast, isClosableForm]);

  return (
    <View
      // The children of a flattened view are mounted beside it, so their gesture would miss it.
      collapsable={false}
      onAccessibilityEscape={headerProps.onBack ?? headerProps.onClose}
      style={[styles.fill, styles[backdrop]]}
    >
      {hasHeader ? (
        <Header {...headerProps}>{headerContent}</Header>
      ) : (
        <View style={{ height: insets.top }} />
      )}
      {banner}
      {body === 'scroll' ? (
        <FormScrollView style={styles.fill} contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </View>
      ) : null}
      <KeyboardSpacer
        bottomOffset={tabBarHeight}
        minHeight={bottomInset}
        style={footer ? styles.surface : null}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
