import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { PersonIdentity } from '../../components/PersonIdentity';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { AssignmentFields } from './AssignmentFields';
import { getMemberTone } from './roleAppearance';
import { useMemberEditor } from './useMemberEditor';

export function MemberEditorScreen({ navigation, route }: ScreenProps<'MemberEditor'>) {
  const { t } = useTranslation(['team', 'common']);
  const { member } = route.params;
  const { form, submitForm, deactivateMember, isBusy, errorMessage } = useMemberEditor(member);
  return (
    <Screen
      title={t('editor.title')}
      onBack={navigation.goBack}
      backdrop="surface"
      banner={<ConnectionBanner />}
      footer={
        <SubmitFooter
          label={t(member.active ? 'common:actions.save' : 'editor.reactivate')}
          errorMessage={errorMessage}
          isBusy={isBusy}
          isDisabled={member.active && !form.formState.isDirty}
          onPress={() => void submitForm()}
        />
      }
    >
      <PersonIdentity name={member.displayName} email={member.email} tone={getMemberTone(member)} />
      {!member.active && (
        <Banner
          isInline
          tone="warning"
          icon="account-off-outline"
          message={t('editor.deactivatedNote')}
        />
      )}
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('name')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
        <AssignmentFields />
      </FormProvider>
      {member.active && (
        <Button
          label={t('editor.deactivateMember')}
          icon="account-off-outline"
          variant="danger"
          isCompact
          isDisabled={isBusy}
          onPress={() => void deactivateMember()}
        />
      )}
    </Screen>
  );
}
