import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Illustration } from '../../components/illustrations/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useControlRowStyles } from '../../components/useControlRowStyles';
import { toIsoTime } from '../../domain/time';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { setConsentAcceptedAt } from '../../store/slices/account';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useSignOut } from '../account/useSignOut';
import { PrivacyFact } from '../more/PrivacyFact';

/** Someone who does not consent can still read the details and delete the account. */
const LINKED_ROUTE_NAMES = ['Privacy', 'Account'] as const;

export function ConsentScreen({ navigation }: ScreenProps<'Consent'>) {
  const { t } = useTranslation(['auth', 'more']);
  const styles = useStyles();
  const rowStyles = useControlRowStyles();
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const requestSignOut = useSignOut();

  return (
    <Screen
      backdrop="surface"
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('consent.accept')}
            onPress={() => dispatch(setConsentAcceptedAt(toIsoTime(clock.getTimeMs())))}
          />
          <Button variant="text" isCompact label={t('consent.decline')} onPress={requestSignOut} />
        </>
      }
    >
      <View style={styles.heading}>
        <Illustration name="consent" />
        <Text role="heading" variant="title" align="center">
          {t('consent.title')}
        </Text>
        <Text tone="secondary" align="center">
          {t('consent.message')}
        </Text>
      </View>
      <PrivacyFact topic="stored" />
      <PrivacyFact topic="readers" />
      <PrivacyFact topic="scope" />
      <View style={rowStyles.row}>
        {LINKED_ROUTE_NAMES.map((routeName) => (
          <Button
            key={routeName}
            variant="tinted"
            isCompact
            label={t(`more:links.${routeName}`)}
            style={rowStyles.control}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  heading: { gap: spacing.xs },
}));
