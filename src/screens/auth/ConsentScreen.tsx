import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Illustration } from '../../components/illustrations/Illustration';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toIsoTime } from '../../domain/time';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppDispatch } from '../../hooks/useStore';
import { setConsentAcceptedAt } from '../../store/slices/account';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useSignOut } from '../account/useSignOut';
import { LinkRow } from '../more/LinkRow';
import { PrivacyFact } from '../more/PrivacyFact';

export function ConsentScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const requestSignOut = useSignOut();

  return (
    <Screen
      ground="surface"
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
      <ListGroup>
        <LinkRow routeName="Privacy" />
        <LinkRow routeName="Account" />
      </ListGroup>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  heading: { gap: spacing.xs },
}));
