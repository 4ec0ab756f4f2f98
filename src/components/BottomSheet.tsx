import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/createThemedStyles';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Pinned under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. It covers toasts, and a confirmation waits until it has closed. */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      placement="bottom"
      onDismiss={onClose}
      style={[styles.sheet, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="subtitle" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" tone="secondary" label={t('actions.close')} onPress={onClose} />
      </View>
      <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
        {children}
      </FormScrollView>
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  sheet: { marginTop: spacing.md, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
