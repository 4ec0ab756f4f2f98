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
import type { ScanOutcome } from './useScanRecorder';

const TILE_SIZE = 52;

const APPEARANCE_BY_STATUS: Record<ScanOutcome['status'], { icon: IconName; tone: Tone }> = {
  recorded: { icon: 'check-bold', tone: 'success' },
  repeated: { icon: 'history', tone: 'warning' },
  refused: { icon: 'qrcode-remove', tone: 'danger' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

function describeOutcome(outcome: ScanOutcome, t: TFunction<'patrol'>, { formatTime }: Formatters) {
  switch (outcome.status) {
    case 'recorded':
      return {
        title: outcome.checkpoint.name,
        detail: t('outcome.recorded', { time: formatTime(outcome.scan.occurredAt) }),
      };
    case 'repeated':
      return {
        title: t('outcome.repeated'),
        detail: `${outcome.checkpoint.name} · ${formatTime(outcome.scan.occurredAt)}`,
      };
    case 'refused':
      return { title: t('outcome.refused'), detail: t(`outcome.reason.${outcome.reason}`) };
    case 'failed':
      return { title: t('outcome.failed'), detail: outcome.message };
  }
}

export function ScanOutcomeHeading({ outcome }: { outcome: ScanOutcome }) {
  const { t } = useTranslation('patrol');
  const styles = useStyles();
  const { title, detail } = describeOutcome(outcome, t, useFormat());
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <View style={styles.row}>
      <IconTile {...APPEARANCE_BY_STATUS[outcome.status]} size={TILE_SIZE} />
      <View style={styles.texts}>
        <Text role="heading" variant={outcome.status === 'refused' ? 'header' : 'subtitle'}>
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
