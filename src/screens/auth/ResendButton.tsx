import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { SECOND_MS } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../styles/createThemedStyles';

const COOLDOWN_MS = 30 * SECOND_MS;

/** Offers a new code once the cooldown has passed. The cooldown starts at mount. */
export function ResendButton({ onResend }: { onResend(): Promise<void> }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { showToast } = useToast();
  const { runAction, isBusy, errorMessage } = useAction();
  const nowMs = useNow(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  // The absolute value keeps a clock that was set back from extending the cooldown by that amount.
  const remainingSeconds = Math.ceil((COOLDOWN_MS - Math.abs(nowMs - sentAtMs)) / SECOND_MS);

  async function resendCode(): Promise<void> {
    await onResend();
    setSentAtMs(nowMs);
    showToast({ message: t('code.resent'), tone: 'success' });
  }

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="secondary" tone="secondary" align="center" isTabular>
          {t('code.resendIn', { seconds: remainingSeconds })}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        variant="tinted"
        isCompact
        label={t('code.resend')}
        isBusy={isBusy}
        onPress={() => void runAction(resendCode)}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  countdown: { justifyContent: 'center', minHeight: sizes.touchTarget },
}));
