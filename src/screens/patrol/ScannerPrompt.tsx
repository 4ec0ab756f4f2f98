import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsSupervisor } from '../../store/selectors/account';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';

interface ScannerPromptProps {
  hasCheckpoints: boolean;
  isBusy: boolean;
}

/** Says what to do while the scanner waits for a code. */
export function ScannerPrompt({ hasCheckpoints, isBusy }: ScannerPromptProps) {
  const { t } = useTranslation('patrol');
  const styles = useStyles();
  const { tones } = useTheme();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const idleTitle = hasCheckpoints ? t('scan.prompt') : t('empty.title');
  return (
    <View style={styles.row}>
      <IconTile icon="qrcode-scan" tone="patrol" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{isBusy ? t('scan.checking') : idleTitle}</Text>
        {!hasCheckpoints && (
          <Text variant="secondary" tone="secondary">
            {isSupervisor ? t('empty.supervisor') : t('empty.guard')}
          </Text>
        )}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={tones.accent.foreground} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
