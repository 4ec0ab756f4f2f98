import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { isPlanInactive } from '../../domain/subscription';
import { PlanStatus } from './PlanStatus';
import type { PlanSummary } from './usePlanSummary';

/** The plan's state and what it means for the team. */
export function PlanOverview({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  return (
    <Card variant="accent">
      <PlanStatus summary={summary} />
      <Text variant="secondary">{t(`explanation.${summary.state}`)}</Text>
      {isPlanInactive(summary.state) && (
        <Button
          label={t('exportRecords')}
          icon="tray-arrow-up"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Export')}
        />
      )}
    </Card>
  );
}
