import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { PrivacyFact } from './PrivacyFact';
import { VersionText } from './VersionText';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation('more');
  const styles = useStyles();
  return (
    <Screen
      title={t('links.Privacy')}
      backdrop="surface"
      onBack={navigation.goBack}
      contentStyle={styles.content}
    >
      <PrivacyFact topic="scope" />
      <PrivacyFact topic="stored" />
      <PrivacyFact topic="readers" />
      <PrivacyFact topic="location" />
      <PrivacyFact topic="storage" />
      <PrivacyFact topic="retention" />
      {/* iOS scans with the system's detector and does not include ML Kit. */}
      {Platform.OS === 'android' && <PrivacyFact topic="scanner" />}
      <VersionText />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
}));
