import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import type { Tone } from '../styles/theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface PersonIdentityProps {
  name: string;
  email: string;
  tone?: Tone;
}

/** A person's avatar, name and e-mail address. */
export function PersonIdentity({ name, email, tone }: PersonIdentityProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Avatar name={name} size={56} tone={tone} />
      <View style={styles.texts}>
        <Text variant="header" numberOfLines={2}>
          {name}
        </Text>
        <Text selectable variant="secondary" tone="secondary">
          {email}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
