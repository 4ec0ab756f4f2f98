import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import type { Facility } from '../../domain/types';
import { MAX_LENGTH } from '../../domain/validation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setSelectedFacilityId } from '../../store/slices/account';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { useFacilityForm } from './useFacilityForm';

export function EditFacilityForm({ facility }: { facility: Facility }) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector((state) => state.account.selectedFacilityId === facility.id);
  const form = useFacilityForm(facility);

  return (
    <Screen
      title={t('facility.editTitle')}
      backdrop="surface"
      onBack={navigation.goBack}
      banner={<ConnectionBanner />}
      footer={
        <SubmitFooter
          label={t('common:actions.save')}
          errorMessage={form.errorMessage}
          isBusy={form.isSaving}
          onPress={() => void form.submitForm()}
        />
      }
    >
      {form.isDraftRestored && (
        <Banner
          isInline
          message={t('facility.draftRestored')}
          action={{ label: t('common:actions.discard'), onPress: form.discardDraft }}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('facility.name')}
        icon="office-building-outline"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(name) => form.trackChange('name', name)}
        onSubmitEditing={() => form.setFocus('instructions')}
      />
      <FormTextField
        control={form.control}
        name="instructions"
        label={t('facility.instructions')}
        hint={t('facility.instructionsHint')}
        isOptional
        multiline
        characterLimit={MAX_LENGTH.note}
        onChangeText={(instructions) => form.trackChange('instructions', instructions)}
      />
      {/* A draft belongs to the selected facility, so a switch would hide unsaved changes. */}
      {!isSelected && !form.hasChanges && (
        <Button
          variant="tinted"
          icon="swap-horizontal"
          label={t('facility.switch')}
          onPress={() => dispatch(setSelectedFacilityId(facility.id))}
        />
      )}
    </Screen>
  );
}
