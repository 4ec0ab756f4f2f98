import { useEffect, useState } from 'react';

import { useErrorText } from '../../components/useErrorText';
import { toIsoTime } from '../../domain/time';
import { chatTextSchema } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useDevice } from '../../hooks/useEnvironment';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useAppDispatch } from '../../hooks/useStore';
import { createRecord } from '../../store/thunks/records';

/** Holds the message being written. Its text leaves the field only once it is on disk. */
export function useComposer(onSent: () => void) {
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const checkCanRecord = useRecordingGuard();
  const getErrorText = useErrorText();
  const { runAction, errorMessage } = useAction();
  const { initialDraft, saveDraft, clearDraft } = useDraft<{ text: string }>('chat');
  const [text, setText] = useState(initialDraft?.text ?? '');
  const [wasSendRefused, setWasSendRefused] = useState(false);

  useEffect(
    () => (text === '' ? clearDraft() : saveDraft({ text })),
    [clearDraft, saveDraft, text],
  );

  const parsed = chatTextSchema.safeParse(text);
  // An over-long text is reported at once, and an empty one only after Send.
  const isErrorDue = wasSendRefused || text.trim() !== '';
  const validationError = getErrorText(isErrorDue ? parsed.error?.issues[0]?.message : undefined);

  function changeText(nextText: string): void {
    setText(nextText);
    setWasSendRefused(false);
  }

  async function sendMessage(): Promise<void> {
    setWasSendRefused(!parsed.success);
    if (!checkCanRecord() || !parsed.success) {
      return;
    }
    const fields = { text: parsed.data, sentAt: toIsoTime(clock.getTimeMs()) };
    if (await runAction(() => dispatch(createRecord('chat-message', fields)))) {
      // What was typed during the write stays in the field.
      setText((current) => (current.startsWith(text) ? current.slice(text.length) : ''));
      onSent();
    }
  }

  return { text, changeText, sendMessage, error: validationError ?? errorMessage };
}
