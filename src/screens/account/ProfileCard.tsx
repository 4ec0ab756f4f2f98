import { zodResolver } from '@hookform/resolvers/zod';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { PersonIdentity } from '../../components/PersonIdentity';
import { SubmitFooter } from '../../components/SubmitFooter';
import { nameFormSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDisplayName } from '../../store/selectors/profile';
import { changeDisplayName } from '../../store/thunks/profile';

/** Who is signed in, with the display name's form. */
export function ProfileCard() {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const email = useAppSelector((state) => state.account.email);
  const displayName = useAppSelector(selectDisplayName);
  const { form, clearDraft } = useDraftForm('displayName', zodResolver(nameFormSchema), {
    name: displayName,
  });
  const { control, handleSubmit, reset } = form;
  const isChanged = useWatch({ control, name: 'name' }) !== displayName;

  const submitForm = handleSubmit(({ name }) =>
    runAction(async () => {
      await dispatch(changeDisplayName(name));
      reset({ name });
      clearDraft();
      Keyboard.dismiss();
      confirmSaved(t('nameSaved'));
    }),
  );

  return (
    <Card>
      <PersonIdentity name={displayName} email={email} />
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {isChanged && (
        <SubmitFooter
          isCompact
          label={t('common:actions.save')}
          errorMessage={errorMessage}
          isBusy={isBusy}
          onPress={() => void submitForm()}
        />
      )}
    </Card>
  );
}
