import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/DialogProvider';
import {
  assignmentSchema,
  getMemberChanges,
  type Assignment,
  type MemberChanges,
} from '../../domain/members';
import type { Member } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { useUpdateMemberMutation } from '../../store/membersApi';
import { selectUserId } from '../../store/selectors/account';
import { refreshAccount } from '../../store/thunks/account';

/** Edits `member`. Each successful action closes the screen; leaving with unsaved edits asks first. */
export function useMemberEditor(member: Member) {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const [updateMember] = useUpdateMemberMutation();
  const { orgId, userId, displayName: name, role, facilityIds } = member;
  const isSelf = useAppSelector(selectUserId) === userId;
  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: { displayName: name, role, facilityIds },
  });
  const isSavedRef = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('common:actions.discard'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  function sendChanges(changes: MemberChanges, savedMessage: string): Promise<boolean> {
    return runAction(async () => {
      const updated = await updateMember({ orgId, userId, changes }).unwrap();
      isSavedRef.current = true;
      confirmSaved(savedMessage);
      const canManageTeam = !isSelf || (updated.active && updated.role === 'supervisor');
      if (!canManageTeam) {
        navigation.dispatch(StackActions.popToTop());
      } else if (navigation.isFocused()) {
        // The user may have left during the request.
        navigation.goBack();
      }
      if (isSelf) {
        dispatch(refreshAccount()).catch(reportError);
      }
    });
  }

  async function saveAssignment(assignment: Assignment): Promise<void> {
    const changes = getMemberChanges(member, assignment);
    const isSelfDemotion = isSelf && changes.role !== undefined;
    const isConfirmed =
      !isSelfDemotion ||
      (await confirmAction({
        title: t('demotion.title'),
        message: t('demotion.message'),
        confirmLabel: t('demotion.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await sendChanges(changes, t('editor.saved'));
    }
  }

  async function deactivateMember(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deactivation.title', { name }),
      message: t(isSelf ? 'deactivation.selfMessage' : 'deactivation.message'),
      confirmLabel: t('deactivation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendChanges({ active: false }, t('editor.deactivated', { name }));
    }
  }

  async function reactivateMember(assignment: Assignment): Promise<void> {
    const changes = { ...getMemberChanges(member, assignment), active: true };
    await sendChanges(changes, t('editor.reactivated', { name }));
  }

  return {
    form,
    /** Saves the edits, and reactivates a deactivated member. */
    submitForm: () => form.handleSubmit(member.active ? saveAssignment : reactivateMember)(),
    deactivateMember,
    isBusy,
    errorMessage,
  };
}
