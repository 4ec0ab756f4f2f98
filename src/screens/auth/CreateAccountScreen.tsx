import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { FormIntro } from '../../components/FormIntro';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { registrationSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/errors';
import type { Registration } from '../../services/auth/signInRequests';
import { useSignIn } from './useSignIn';
import { useSaveSignInDraft, useSignInDraft } from './useSignInDraft';

/** With `verifiedCode` in its parameters, the address is already proven and is not asked for. */
export function CreateAccountScreen({ navigation, route }: ScreenProps<'CreateAccount'>) {
  const draft = useSignInDraft();
  const { email: initialEmail = draft.getValues().email, verifiedCode } = route.params ?? {};
  const { t } = useTranslation('auth');
  const { sendCode, signInWithCode } = useSignIn();
  const { runAction, isBusy, errorMessage } = useAction();
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { ...draft.getValues(), email: initialEmail },
  });
  useSaveSignInDraft(subscribe);

  async function registerAccount(email: string, registration: Registration): Promise<void> {
    if (verifiedCode) {
      try {
        return await signInWithCode({ email, code: verifiedCode }, registration);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_code')) {
          throw error;
        }
        // The code expired while the form was open, so a new one is sent.
        navigation.setParams({ verifiedCode: undefined });
      }
    }
    await sendCode(email);
    navigation.navigate('Code', { email, registration });
  }

  const submitForm = handleSubmit(({ email, ...registration }) =>
    runAction(() => registerAccount(email, registration)),
  );

  return (
    <Screen
      title={t('createAccount.title')}
      backdrop="surface"
      onBack={navigation.goBack}
      footer={
        <SubmitFooter
          label={t(verifiedCode ? 'createAccount.title' : 'sendCode')}
          errorMessage={errorMessage}
          isBusy={isBusy}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormIntro
        icon="account-plus-outline"
        title={t(verifiedCode ? 'createAccount.verifiedHeading' : 'createAccount.heading')}
        message={
          verifiedCode
            ? t('createAccount.verifiedMessage', { email: initialEmail })
            : t('trialNote')
        }
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('createAccount.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(verifiedCode ? 'organizationName' : 'email')}
      />
      {!verifiedCode && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('organizationName')}
        />
      )}
      <FormTextField
        control={control}
        name="organizationName"
        label={t('createAccount.company')}
        hint={t('createAccount.companyHint')}
        isOptional
        icon="domain"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {verifiedCode ? <Banner isInline message={t('createAccount.invitationHint')} /> : null}
    </Screen>
  );
}
