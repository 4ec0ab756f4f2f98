import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay
      label={title}
      placement="center"
      onDismiss={() => onResult(false)}
      style={styles.dialog}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stack}>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </ScrollView>
      <View style={styles.stack}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onResult(true)}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={() => onResult(false)}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  dialog: {
    alignSelf: 'center',
    gap: spacing.xl,
    width: '88%',
    maxWidth: 380,
    marginVertical: spacing.xxxl,
    padding: spacing.xl,
    borderRadius: radii.lg,
  },
  stack: { gap: spacing.sm },
}));
