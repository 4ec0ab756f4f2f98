import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ChoiceRow';
import { FormIntro } from '../../components/FormIntro';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SubmitFooter } from '../../components/SubmitFooter';
import { nameFormSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFacility } from '../../store/selectors/account';
import { selectSupervisedMemberships } from '../../store/selectors/profile';
import { createFacility, switchToFirstFacility } from '../../store/thunks/facilities';
import { ConnectionBanner } from '../sync/ConnectionBanner';

export function NewFacilityForm() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const memberships = useAppSelector(selectSupervisedMemberships);
  const currentOrgId = useAppSelector((state) => selectFacility(state)?.orgId);
  const [chosenOrgId, setChosenOrgId] = useState(currentOrgId);
  const orgId = (memberships.find((other) => other.orgId === chosenOrgId) ?? memberships[0])?.orgId;
  const { form, clearDraft } = useDraftForm('newFacility', zodResolver(nameFormSchema), {
    name: '',
  });
  const { control, handleSubmit, setError } = form;

  async function saveFacility(targetOrgId: string, name: string): Promise<void> {
    const facilityId = await dispatch(createFacility(targetOrgId, name));
    if (facilityId === null) {
      setError('name', { message: 'account:facility.nameTaken' });
      return;
    }
    clearDraft();
    confirmSaved(t('facility.created'));
    // The user may have left during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    dispatch(switchToFirstFacility(targetOrgId, facilityId));
  }

  const submitForm = handleSubmit(
    ({ name }) => orgId && runAction(() => saveFacility(orgId, name)),
  );

  return (
    <Screen
      title={t('facility.newTitle')}
      backdrop="surface"
      onClose={navigation.goBack}
      banner={<ConnectionBanner />}
      footer={
        <SubmitFooter
          label={t('facility.create')}
          errorMessage={errorMessage}
          isBusy={isBusy}
          isDisabled={!orgId}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormIntro
        icon="office-building-outline"
        title={t('facility.newHeading')}
        message={t('facility.newMessage')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('facility.name')}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {memberships.length > 1 && (
        <>
          <SectionHeader isSubtle title={t('facility.organization')} />
          <ListGroup radioGroupLabel={t('facility.organization')}>
            {memberships.map((membership) => (
              <ChoiceRow
                key={membership.orgId}
                role="radio"
                label={membership.organizationName}
                isChecked={membership.orgId === orgId}
                onPress={() => setChosenOrgId(membership.orgId)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
