import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
const ICON_SIZE = 22;
/** iOS maps neither `tablist` nor `tab` to a trait, and Android throws on `tabbar`. */
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/**
 * Pass as `tabBar={(props) => <TabBar {...props} />}`. Reads the screen options `title`,
 * `tabBarIcon` and `tabBarBadge` (an unread count; 0 shows nothing).
 */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const label = options?.title ?? route.name;
        const count = Number(options?.tabBarBadge ?? 0);
        const isFocused = index === state.index;
        const color = isFocused ? colors.onTabPill : colors.textSecondary;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={count > 0 ? t('unreadTab', { label, count }) : label}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              {options?.tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
            </View>
            <Text
              variant="captionStrong"
              tone={isFocused ? 'accent' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={!isFocused && styles.inactiveLabel}
            >
              {label}
            </Text>
            {count > 0 && (
              <View style={styles.badge}>
                <Text variant="captionStrong" tone="onPrimary" allowFontScaling={false}>
                  {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, spacing, radii }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.accentBorder,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 6 },
  // Android drops the radius of a view that gains its first background later.
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  focusedPill: { backgroundColor: colors.tabPill },
  inactiveLabel: { fontFamily: fonts.medium },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '52%',
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.destructive,
  },
}));
