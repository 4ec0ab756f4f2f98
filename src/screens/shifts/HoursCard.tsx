import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';

interface HoursCardProps {
  label: string;
  icon: IconName;
  durationMs: number;
  /** Lines of text under the duration. */
  details: readonly string[];
  isStruckThrough?: boolean;
}

/** The blue card with a duration as its figure. */
export function HoursCard({ label, icon, durationMs, details, isStruckThrough }: HoursCardProps) {
  const styles = useStyles();
  const { formatDuration } = useFormat();
  return (
    <Card variant="primary" style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" tone="onPrimary" style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} tone="onPrimary" />
      </View>
      <Text
        variant="timer"
        tone="onPrimary"
        maxFontSizeMultiplier={1.2}
        style={isStruckThrough && styles.struckThrough}
      >
        {formatDuration(durationMs)}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="secondary" tone="onPrimary">
          {detail}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
}));
