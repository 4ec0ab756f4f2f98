import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import type { Tone } from '../styles/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** A titled paragraph beside an icon tile. */
export function Fact({ icon, tone, title, text }: FactProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" tone="secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
