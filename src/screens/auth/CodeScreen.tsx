import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/errors';
import { ResendButton } from './ResendButton';
import { useSignIn } from './useSignIn';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { email, registration } = route.params;
  const { t } = useTranslation(['auth', 'common', 'errors']);
  const { sendCode, signInWithCode } = useSignIn();
  const { runAction, isBusy, errorMessage } = useAction();
  const [code, setCode] = useState('');
  const [isCodeRefused, setIsCodeRefused] = useState(false);

  function changeCode(digits: string): void {
    setCode(digits);
    setIsCodeRefused(false);
  }

  async function submitCode(digits: string): Promise<void> {
    try {
      await signInWithCode({ email, code: digits }, registration);
    } catch (error) {
      if (hasErrorCode(error, 'account_not_found')) {
        navigation.replace('CreateAccount', { email, verifiedCode: digits });
      } else if (hasErrorCode(error, 'invalid_code')) {
        setCode('');
        setIsCodeRefused(true);
      } else {
        throw error;
      }
    }
  }

  async function resendCode(): Promise<void> {
    await sendCode(email);
    changeCode('');
  }

  return (
    <Screen
      title={t('code.title')}
      backdrop="surface"
      onBack={navigation.goBack}
      footer={
        // The sixth digit submits, so until then the space is left to the keyboard.
        code.length === CODE_LENGTH && (
          <SubmitFooter
            label={t(errorMessage ? 'common:actions.retry' : 'common:actions.continue')}
            errorMessage={errorMessage}
            isBusy={isBusy}
            onPress={() => void runAction(() => submitCode(code))}
          />
        )
      }
    >
      <FormIntro
        icon="email-open-outline"
        title={t('code.heading')}
        message={t('code.message')}
        value={email}
      />
      <CodeField
        label={t('code.label')}
        value={code}
        error={isCodeRefused ? t('errors:code.invalid_code') : undefined}
        autoFocus
        onChangeText={changeCode}
        onComplete={(digits) => void runAction(() => submitCode(digits))}
      />
      <ResendButton onResend={resendCode} />
      <Button
        variant="text"
        isCompact
        label={t('code.changeAddress')}
        onPress={navigation.goBack}
      />
    </Screen>
  );
}
