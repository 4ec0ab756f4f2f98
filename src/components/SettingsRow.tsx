import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDanger?: boolean;
  /** Defaults to true, except on a danger row. */
  hasChevron?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  isDanger = false,
  hasChevron = !isDanger,
  onPress,
}: SettingsRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      feedback="highlight"
      style={styles.row}
    >
      <Icon name={icon} tone={isDanger ? 'danger' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" tone={isDanger ? 'danger' : 'default'} style={styles.text}>
          {label}
        </Text>
        {value ? (
          <Text variant="secondary" tone="secondary" style={styles.text}>
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-right" size={20} tone="secondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
}));
