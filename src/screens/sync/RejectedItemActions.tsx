import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/DialogProvider';
import { ErrorText } from '../../components/ErrorText';
import { useControlRowStyles } from '../../components/useControlRowStyles';
import { isRejectedForPhoto, type OutboxItem } from '../../domain/outbox';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { discardItem, retryItems, sendWithoutPhoto } from '../../store/thunks/outbox';

export function RejectedItemActions({ item, title }: { item: OutboxItem; title: string }) {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useControlRowStyles();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const { runAction, errorMessage } = useAction();

  /** Screen readers hear which item a button belongs to. */
  const getButtonProps = (label: string, action: () => Promise<unknown>) => ({
    label,
    'aria-label': `${label}: ${title}`,
    isCompact: true,
    onPress: () => runAction(action),
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message', { title }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardItem(item));
    }
  }

  return (
    <>
      <ErrorText message={errorMessage} />
      {isRejectedForPhoto(item) && (
        <Button
          {...getButtonProps(t('sendWithoutPhoto'), () => dispatch(sendWithoutPhoto(item)))}
        />
      )}
      <View style={styles.row}>
        <Button
          {...getButtonProps(t('common:actions.retry'), () => dispatch(retryItems([item])))}
          variant="tinted"
          style={styles.control}
        />
        <Button
          {...getButtonProps(t('common:actions.discard'), confirmDiscard)}
          variant="danger"
          style={styles.control}
        />
      </View>
    </>
  );
}
