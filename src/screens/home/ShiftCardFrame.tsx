import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/createThemedStyles';

interface ShiftCardFrameProps {
  isOnShift: boolean;
  statusText: string;
  button: ReactNode;
  children: ReactNode;
}

export function ShiftCardFrame({ isOnShift, statusText, button, children }: ShiftCardFrameProps) {
  const styles = useStyles();
  return (
    <Card variant={isOnShift ? 'primary' : 'accent'} style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.statusRow}>
          <View style={[styles.dot, isOnShift && styles.activeDot]} />
          <Text variant="label" tone={isOnShift ? 'onPrimary' : 'secondary'} style={styles.status}>
            {statusText}
          </Text>
          <Icon
            name={isOnShift ? 'shield-check-outline' : 'shield-outline'}
            tone={isOnShift ? 'onPrimary' : 'secondary'}
          />
        </View>
        {children}
      </View>
      {button}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { padding: spacing.xl, paddingTop: spacing.lg },
  texts: { gap: spacing.xs },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  activeDot: { backgroundColor: colors.activeIndicator },
}));
