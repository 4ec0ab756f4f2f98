import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { countBySubject } from '../../domain/onSite';
import { useCurrentRound } from '../../hooks/useCurrentRound';
import { useFacility } from '../../hooks/useFacility';
import { useOnSiteNow } from '../../hooks/useOnSiteNow';
import { usePulledAtMs } from '../../hooks/usePulledAtMs';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectHasLoadedCheckpoints } from '../../store/selectors/checkpoints';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { CardRow } from './CardRow';

interface SummaryCardProps {
  title: string;
  /** Null while it is unknown. */
  count: number | null;
  /** Follows `count`, as in "6 of 9". */
  countSuffix?: string;
  detail?: string;
  onPress: () => void;
  children?: ReactNode;
}

function SummaryCard({ title, count, countSuffix, detail, onPress, children }: SummaryCardProps) {
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const countText = count === null ? '–' : formatNumber(count);
  const label = [title, countText, countSuffix, detail].filter(Boolean).join(' ');
  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <Text variant="secondary" tone="secondary">
        {title}
      </Text>
      <View style={styles.countRow}>
        <Text variant="figure" isTabular style={styles.count}>
          {countText}
          {countSuffix && <Text variant="bodyMedium" tone="secondary">{` ${countSuffix}`}</Text>}
        </Text>
        <Icon name="chevron-right" size={20} tone="secondary" />
      </View>
      {detail && (
        <Text variant="footnote" tone="secondary">
          {detail}
        </Text>
      )}
      {children && <View style={styles.progress}>{children}</View>}
    </Card>
  );
}

function OnSiteCard() {
  const { t } = useTranslation(['onSite', 'home']);
  const navigation = useNavigation();
  const entries = useOnSiteNow();
  const { person, vehicle } = countBySubject(entries);
  const isDownloaded = usePulledAtMs() !== undefined;
  const cardProps = { title: t('title'), onPress: () => navigation.navigate('OnSite') };
  if (!isDownloaded) {
    return <SummaryCard {...cardProps} count={null} detail={t('home:notDownloaded')} />;
  }
  return (
    <SummaryCard
      {...cardProps}
      count={entries.length}
      detail={`${t('personCount', { count: person })} · ${t('vehicleCount', { count: vehicle })}`}
    />
  );
}

function CheckpointsCard() {
  const { t } = useTranslation(['home', 'patrol']);
  const navigation = useNavigation();
  const { scannedCount, totalCount, completedRoundCount } = useCurrentRound();
  const facilityId = useFacility().id;
  const isDownloaded = useAppSelector((state) => selectHasLoadedCheckpoints(state, facilityId));
  const title = t('checkpoints.title');
  const cardProps = { title, count: scannedCount, onPress: () => navigation.navigate('Patrol') };
  if (!isDownloaded) {
    return <SummaryCard {...cardProps} count={null} detail={t('notDownloaded')} />;
  }
  if (totalCount === 0) {
    return <SummaryCard {...cardProps} detail={t('checkpoints.none')} />;
  }
  const detail =
    completedRoundCount > 0
      ? t('patrol:round.completedCount', { count: completedRoundCount })
      : undefined;
  return (
    <SummaryCard
      {...cardProps}
      countSuffix={t('checkpoints.total', { total: totalCount })}
      detail={detail}
    >
      <ProgressBar label={title} value={scannedCount} max={totalCount} />
    </SummaryCard>
  );
}

export function SummaryCards() {
  return (
    <CardRow>
      <OnSiteCard />
      <CheckpointsCard />
    </CardRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md, paddingHorizontal: 14 },
  countRow: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  progress: { paddingVertical: 6 },
}));
