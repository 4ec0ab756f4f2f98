import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { ForegroundTone } from '../styles/theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueTone?: ForegroundTone;
}

/** A label and its selectable value. A value too long for the line moves under the label. */
export function DetailRow({ label, value, valueTone }: DetailRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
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
