import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Logo() {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <Icon name="shield-check" size={32} tone="accent" />
      <Text variant="subtitle" tone="accent" allowFontScaling={false} style={styles.wordmark}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  wordmark: { fontSize: 22, lineHeight: 28 },
});
