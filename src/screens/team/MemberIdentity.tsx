import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import type { Member } from '../../domain/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { ROLE_APPEARANCES } from './roleAppearance';

export function MemberIdentity({ member }: { member: Member }) {
  const styles = useStyles();
  const { displayName, email, role, active } = member;
  return (
    <View style={styles.row}>
      <Avatar
        name={displayName}
        size={56}
        tone={active ? ROLE_APPEARANCES[role].tone : 'neutral'}
      />
      <View style={styles.texts}>
        <Text variant="header" numberOfLines={2}>
          {displayName}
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
