import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '../../components/FormIntro';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { nameFormSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsClientOnly } from '../../store/selectors/account';
import { selectDisplayName } from '../../store/selectors/profile';
import { createOrganization } from '../../store/thunks/profile';
import { ConnectionBanner } from '../sync/ConnectionBanner';

export function CreateOrganizationScreen({ navigation }: ScreenProps<'CreateOrganization'>) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const displayName = useAppSelector(selectDisplayName);
  const isClientOnly = useAppSelector(selectIsClientOnly);
  const { form, clearDraft } = useDraftForm('newOrganization', zodResolver(nameFormSchema), {
    name: displayName,
  });
  const { control, handleSubmit } = form;

  const submitForm = handleSubmit(({ name }) =>
    runAction(async () => {
      await dispatch(createOrganization(name));
      clearDraft();
      confirmSaved(t('organization.created'));
      // A client's stack has restarted by now, because its first screen changed.
      if (!isClientOnly && navigation.isFocused()) {
        navigation.replace('FacilityEditor');
      }
    }),
  );

  return (
    <Screen
      title={t('organization.title')}
      backdrop="surface"
      onBack={navigation.goBack}
      banner={<ConnectionBanner />}
      footer={
        <SubmitFooter
          label={t('organization.create')}
          errorMessage={errorMessage}
          isBusy={isBusy}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormIntro
        icon="briefcase-plus-outline"
        title={t('organization.heading')}
        message={t('organization.message')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('organization.name')}
        hint={t('organization.nameHint')}
        icon="domain"
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
