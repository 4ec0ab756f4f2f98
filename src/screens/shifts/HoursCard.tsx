import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** The width that one character of the `timer` variant needs, with its share of the padding. */
const TIMER_CHARACTER_WIDTH = 28;

interface HoursCardProps {
  label: string;
  icon: IconName;
  /** Null when the duration is unknown. */
  durationMs: number | null;
  /** Lines of text under the duration. */
  details: readonly string[];
  isStruckThrough?: boolean;
}

/** The blue card with a duration as its figure. */
export function HoursCard({ label, icon, durationMs, details, isStruckThrough }: HoursCardProps) {
  const styles = useStyles();
  const { formatDuration } = useFormat();
  const durationText = durationMs === null ? '—' : formatDuration(durationMs);
  const isNarrow = useWindowDimensions().width < durationText.length * TIMER_CHARACTER_WIDTH;
  return (
    <Card variant="primary" style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" tone="onPrimary" style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} tone="onPrimary" />
      </View>
      <Text
        variant={isNarrow ? 'figure' : 'timer'}
        tone="onPrimary"
        maxFontSizeMultiplier={1.2}
        style={isStruckThrough && styles.struckThrough}
      >
        {durationText}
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
