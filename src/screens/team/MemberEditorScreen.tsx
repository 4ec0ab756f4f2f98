import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import type { Member } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../account/ConnectionBanner';
import { SubmitFooter } from '../auth/SubmitFooter';
import { AssignmentFields } from './AssignmentFields';
import { MemberIdentity } from './MemberIdentity';
import { MembersPlaceholder } from './MembersPlaceholder';
import { useMemberEditor } from './useMemberEditor';
import { useMembers } from './useMembers';

export function MemberEditorScreen({ navigation, route }: ScreenProps<'MemberEditor'>) {
  const { t } = useTranslation('team');
  const query = useMembers();
  // A member who deletes their account meanwhile leaves the list; saving then names the cause.
  const [member, setMember] = useState<Member>();
  const listedMember = query.data?.find(({ userId }) => userId === route.params.userId);
  if (!member && listedMember) {
    setMember(listedMember);
  }
  return member ? (
    <MemberForm member={member} />
  ) : (
    <Screen title={t('editor.title')} onBack={navigation.goBack} body="plain">
      <MembersPlaceholder query={query} />
    </Screen>
  );
}

function MemberForm({ member }: { member: Member }) {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const { form, submitForm, deactivateMember, isBusy, errorMessage } = useMemberEditor(member);
  return (
    <Screen
      title={t('editor.title')}
      onBack={navigation.goBack}
      ground="surface"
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
      <MemberIdentity member={member} />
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
