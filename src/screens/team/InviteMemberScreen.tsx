import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { AssignmentFields } from './AssignmentFields';
import { useInvitationForm } from './useInvitationForm';

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>) {
  const { t } = useTranslation('team');
  const { form, submitForm, hasInvited, isBusy, errorMessage } = useInvitationForm();

  return (
    <Screen
      title={t('invite.title')}
      onBack={navigation.goBack}
      backdrop="surface"
      banner={<ConnectionBanner />}
      footer={
        <SubmitFooter
          label={t('invite.send')}
          icon="send-outline"
          errorMessage={errorMessage}
          isBusy={isBusy}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('email')}
          autoComplete="off"
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('name')}
          hint={t('nameHint')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          // For the first person, the key closes the keyboard to reveal the role and facilities.
          enterKeyHint={hasInvited ? 'send' : 'done'}
          onSubmitEditing={hasInvited ? () => void submitForm() : undefined}
        />
        <AssignmentFields />
      </FormProvider>
    </Screen>
  );
}
