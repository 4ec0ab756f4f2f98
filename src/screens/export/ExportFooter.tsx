import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { ExportState } from './useExport';

interface ExportFooterProps {
  state: ExportState;
  onStart: () => void;
  onCancel: () => void;
}

export function ExportFooter({ state, onStart, onCancel }: ExportFooterProps) {
  const { t } = useTranslation(['export', 'common']);
  const styles = useStyles();
  const stepText = state.status === 'running' ? t(`progress.${state.step}`) : undefined;
  useAnnouncement(stepText);
  if (state.status !== 'running') {
    return (
      <>
        <ExportResultBanner state={state} />
        <Button label={t('share')} icon="tray-arrow-up" onPress={onStart} />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="label">{stepText}</Text>
        <ProgressBar label={t('progress.label')} value={state.fraction} max={1} />
      </View>
      <Button label={t('common:actions.cancel')} variant="tinted" isCompact onPress={onCancel} />
    </View>
  );
}

function ExportResultBanner({ state }: { state: ExportState }) {
  const { t } = useTranslation('export');
  const { formatNumber } = useFormat();
  const emptyMessage =
    state.status === 'empty' ? t(state.isComplete ? 'empty' : 'emptyOnPhone') : undefined;
  useAnnouncement(emptyMessage);

  if (emptyMessage) {
    return <Banner isInline icon="calendar-search" message={emptyMessage} />;
  }
  if (state.status === 'failed') {
    return <Banner isInline tone="danger" message={state.message} />;
  }
  if (state.status !== 'shared') {
    return null;
  }
  const { rowCount, unsyncedCount } = state;
  const sentences = [t('done', { count: rowCount, total: formatNumber(rowCount) })];
  if (unsyncedCount > 0) {
    sentences.push(t('unsynced', { count: unsyncedCount, total: formatNumber(unsyncedCount) }));
  }
  return <Banner isInline tone="success" message={sentences.join(' ')} />;
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: sizes.control },
  progress: { flex: 1, gap: spacing.sm },
}));
