import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Formatters } from '../../i18n/createFormatters';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { Tone } from '../../styles/theme';
import type { ScanAttemptResult } from './useScanRecorder';

const TILE_SIZE = 52;

export const APPEARANCE_BY_STATUS: Record<
  ScanAttemptResult['status'],
  { icon: IconName; tone: Tone }
> = {
  recorded: { icon: 'check-bold', tone: 'success' },
  repeated: { icon: 'history', tone: 'warning' },
  refused: { icon: 'qrcode-remove', tone: 'danger' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

function describeResult(
  result: ScanAttemptResult,
  t: TFunction<'patrol'>,
  { formatTime }: Formatters,
) {
  switch (result.status) {
    case 'recorded':
      return {
        title: result.checkpoint.name,
        detail: t('result.recorded', { time: formatTime(result.scan.occurredAt) }),
      };
    case 'repeated':
      return {
        title: t('result.repeated'),
        detail: `${result.checkpoint.name} · ${formatTime(result.scan.occurredAt)}`,
      };
    case 'refused':
      return { title: t('result.refused'), detail: t(`result.reason.${result.reason}`) };
    case 'failed':
      return { title: t('result.failed'), detail: result.message };
  }
}

export function ScanResultHeading({ result }: { result: ScanAttemptResult }) {
  const { t } = useTranslation('patrol');
  const styles = useStyles();
  const { title, detail } = describeResult(result, t, useFormat());
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <View style={styles.row}>
      <IconTile {...APPEARANCE_BY_STATUS[result.status]} size={TILE_SIZE} />
      <View style={styles.texts}>
        <Text role="heading" variant={result.status === 'refused' ? 'header' : 'subtitle'}>
          {title}
        </Text>
        {detail ? <Text tone="secondary">{detail}</Text> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
}));
