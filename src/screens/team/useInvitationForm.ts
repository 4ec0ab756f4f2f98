import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { invitationSchema, type Invitation } from '../../domain/members';
import { readValidValues } from '../../hooks/readValidValues';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useFacility } from '../../hooks/useFacility';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { useInviteMemberMutation } from '../../store/membersApi';
import { updatePreferences } from '../../store/slices/preferences';

/** After each invitation the form keeps its role and facilities, ready for the next person. */
export function useInvitationForm() {
  const { id: facilityId, orgId } = useFacility();
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { initialDraft, saveDraft, clearDraft } = useDraft<Invitation>('invitation');
  const [inviteMember] = useInviteMemberMutation();
  const { runAction, isBusy, errorMessage } = useAction();
  const [hasInvited, setHasInvited] = useState(false);
  const form = useForm<Invitation>({
    resolver: zodResolver(invitationSchema),
    defaultValues: initialDraft ?? {
      email: '',
      displayName: '',
      role: 'guard',
      facilityIds: [facilityId],
    },
  });
  const { reset, setFocus, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          values.email || values.displayName
            ? saveDraft({ ...values, facilityIds: [...values.facilityIds] })
            : clearDraft(),
      }),
    [clearDraft, saveDraft, subscribe],
  );

  // `reset` runs after `handleSubmit` has ended, or the emptied fields would validate while typing.
  async function submitForm(): Promise<void> {
    const invitation = await readValidValues(form);
    if (invitation && (await runAction(() => inviteMember({ orgId, invitation }).unwrap()))) {
      // If the user left during the request, `reset` no longer reaches the subscription above.
      clearDraft();
      setHasInvited(true);
      dispatch(updatePreferences({ hasInvitedMember: true }));
      confirmSaved(t('invite.sent', { email: invitation.email }));
      reset({ ...invitation, email: '', displayName: '' }, { keepFieldsRef: true });
      setFocus('email');
    }
  }

  return { form, submitForm, hasInvited, isBusy, errorMessage };
}
