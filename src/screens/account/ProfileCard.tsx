import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { nameFormSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDisplayName } from '../../store/selectors/profile';
import { changeDisplayName } from '../../store/thunks/profile';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SubmitFooter } from '../auth/SubmitFooter';

/** Who is signed in, with the display name's form. */
export function ProfileCard() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const email = useAppSelector((state) => state.account.email);
  const displayName = useAppSelector(selectDisplayName);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: displayName },
  });

  const submitForm = handleSubmit(({ name }) =>
    runAction(async () => {
      await dispatch(changeDisplayName(name));
      reset({ name });
      Keyboard.dismiss();
      confirmSaved(t('nameSaved'));
    }),
  );

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={displayName} size={56} />
        <View style={styles.texts}>
          <Text variant="header" numberOfLines={2}>
            {displayName}
          </Text>
          <Text selectable variant="secondary" tone="secondary">
            {email}
          </Text>
        </View>
      </View>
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
      {formState.isDirty && (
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

const useStyles = createThemedStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
