import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DraftBanner } from '../../components/DraftBanner';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import type { ValidAccessFields } from '../../domain/validation';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { findExitedEntryId } from '../../domain/visitorSuggestions';
import { useFormSave } from '../../hooks/useFormSave';
import { useFormLocation } from '../../hooks/useLocation';
import { useOnSiteNow } from '../../hooks/useOnSiteNow';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { updatePreferences } from '../../store/slices/preferences';
import { saveAccess } from '../../store/thunks/access';
import { LocationStatus } from '../capture/LocationStatus';
import { PhotoField } from '../capture/PhotoField';
import { AccessFields } from './AccessFields';
import { PickedVisitorNotice } from './PickedVisitorNotice';
import { useAccessForm } from './useAccessForm';
import { VisitorSuggestions } from './VisitorSuggestions';

export function NewAccessScreen({ navigation, route }: ScreenProps<'NewAccess'>) {
  const { t } = useTranslation('access');
  const dispatch = useAppDispatch();
  const checkCanRecord = useRecordingGuard();
  const access = useAccessForm(route.params.direction);
  const { form, values, query, draftPhotoPath } = access;
  const { locationState, getLocation } = useFormLocation();
  const { saveForm, isSaving, errorMessage } = useFormSave();
  const entriesOnSite = useOnSiteNow({ isPaused: isSaving });

  async function writeAccess(fields: ValidAccessFields): Promise<void> {
    const entryId =
      fields.direction === 'out'
        ? findExitedEntryId(entriesOnSite, fields, access.pickedEntryId)
        : null;
    await dispatch(saveAccess(fields, entryId, { draftPhotoPath, location: getLocation() }));
    access.clearDraft();
    dispatch(updatePreferences({ accessSubject: fields.subject }));
  }

  const submitForm = form.handleSubmit((fields) =>
    saveForm(
      () => writeAccess(fields),
      t(`saved.${fields.direction}`, { visitor: getVisitorLabel(fields) }),
    ),
  );

  return (
    <Screen
      title={t('title')}
      onClose={navigation.goBack}
      backdrop="surface"
      banner={access.isDraftRestored && <DraftBanner onClear={access.clearForm} />}
      footer={
        <>
          {errorMessage ? (
            <ErrorText message={errorMessage} />
          ) : (
            <LocationStatus state={locationState} />
          )}
          <Button
            label={t(`save.${values.direction}`)}
            isBusy={isSaving}
            onPress={() => checkCanRecord() && submitForm()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <AccessFields
          autoFocus
          onVisitorChange={access.clearStaleValues}
          suggestions={
            query === null ? (
              <PickedVisitorNotice
                direction={values.direction}
                openEntry={entriesOnSite.find(({ id }) => id === access.pickedEntryId)}
                onSwitchToExit={() => form.setValue('direction', 'out')}
              />
            ) : (
              <VisitorSuggestions
                direction={values.direction}
                subject={values.subject}
                query={query}
                entriesOnSite={entriesOnSite}
                isSaving={isSaving}
                onPick={access.pickSuggestion}
              />
            )
          }
          photoField={
            <PhotoField draftPhotoPath={draftPhotoPath} onChange={access.setDraftPhotoPath} />
          }
        />
      </FormProvider>
    </Screen>
  );
}
