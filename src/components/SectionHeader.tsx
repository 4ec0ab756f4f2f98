import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge, such as a count. */
  detail?: string;
  action?: ButtonAction;
  /** The small grey heading of a settings group. */
  isSubtle?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, action, isSubtle, style }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, isSubtle && styles.subtle, action && styles.withAction, style]}>
      <Text
        role="heading"
        variant={isSubtle ? 'label' : 'bodyStrong'}
        tone={isSubtle ? 'secondary' : 'default'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" tone="secondary" isTabular>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="labelStrong" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  subtle: { marginBottom: -spacing.xs },
  // The action's 48 pt target overlaps the gaps around the header instead of widening them.
  withAction: { marginVertical: -spacing.md },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
