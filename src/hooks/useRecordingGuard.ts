import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/DialogProvider';
import { selectRecordingBlock, type RecordingBlock } from '../store/selectors/account';
import { useDevice } from './useEnvironment';
import { useAppStore } from './useStore';

/** Returns the screen that the action of `block` opens. */
export function getBlockRouteName(block: RecordingBlock) {
  return block === 'deactivated' ? 'Export' : 'Subscription';
}

/**
 * Returns `checkCanRecord`, to call before each way of making a new record or message. When the
 * plan has lapsed or the member is deactivated, it shows the prompt and returns false.
 */
export function useRecordingGuard() {
  const { t } = useTranslation('errors');
  const { clock } = useDevice();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  return useCallback((): boolean => {
    async function showPrompt(block: RecordingBlock): Promise<void> {
      const isConfirmed = await confirmAction({
        title: t(`blocked.${block}.title`),
        message: t(`blocked.${block}.message`),
        confirmLabel: t(`blocked.${block}.action`),
      });
      if (isConfirmed) {
        navigation.navigate(getBlockRouteName(block));
      }
    }

    const block = selectRecordingBlock(store.getState(), clock.getTimeMs());
    if (block) {
      void showPrompt(block);
    }
    return block === null;
  }, [clock, confirmAction, navigation, store, t]);
}
