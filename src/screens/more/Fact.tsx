import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { Tone } from '../../styles/theme';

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
