import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { FormIntro } from '../../components/FormIntro';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { signInSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { useSignIn } from './useSignIn';
import { useSaveSignInDraft, useSignInDraft } from './useSignInDraft';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { sendCode } = useSignIn();
  const { runAction, isBusy, errorMessage } = useAction();
  const draft = useSignInDraft();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? draft.getValues().email },
  });
  useSaveSignInDraft(subscribe);

  const submitForm = handleSubmit(({ email }) =>
    runAction(async () => {
      await sendCode(email);
      navigation.navigate('Code', { email });
    }),
  );

  return (
    <Screen
      title={t('signIn.title')}
      backdrop="surface"
      onBack={navigation.goBack}
      footer={
        <SubmitFooter
          label={t('sendCode')}
          errorMessage={errorMessage}
          isBusy={isBusy}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormIntro icon="login" title={t('signIn.heading')} message={t('signIn.message')} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        hint={t('signIn.hint')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
