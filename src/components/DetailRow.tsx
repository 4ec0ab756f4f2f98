import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { ForegroundTone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: IconName;
  valueTone?: ForegroundTone;
}

/** A label and its selectable value. A value too long for the line moves under the label. */
export function DetailRow({ label, value, icon, valueTone }: DetailRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {icon && <Icon name={icon} size={20} tone="secondary" />}
      <View style={styles.texts}>
        <Text variant="secondary" tone="secondary" style={styles.text}>
          {label}
        </Text>
        <Text selectable variant="bodyMedium" tone={valueTone} style={styles.text}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
  },
  text: { flexShrink: 1 },
}));
