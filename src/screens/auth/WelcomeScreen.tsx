import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { WelcomeIllustration } from '../../components/illustrations/WelcomeIllustration';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** Above this text size the illustration would push both buttons off the screen. */
const MAX_ILLUSTRATED_FONT_SCALE = 1.3;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen backdrop="surface" contentStyle={styles.content}>
      <Logo />
      <View style={styles.illustration}>
        {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && <WelcomeIllustration />}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.5}>
          {t('welcome.title')}
        </Text>
        <Text tone="secondary" align="center">
          {t('welcome.message')}
        </Text>
      </View>
      <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="secondary"
        label={t('createAccount.title')}
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Text variant="secondary" tone="secondary" align="center">
        {t('trialNote')}
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xxl },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  texts: { alignSelf: 'center', gap: spacing.md, maxWidth: 320, marginBottom: spacing.md },
}));
