import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction & { icon?: IconName; isBusy?: boolean };
  /** Further buttons, under `action`. */
  children?: ReactNode;
}

/** Centres itself in the free space. A list's content container needs `flexGrow: 1`. */
export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 342,
    padding: spacing.lg,
  },
  texts: { gap: spacing.sm, marginBottom: spacing.md },
  message: { lineHeight: 24 },
}));
