import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import type { Checkpoint } from '../../domain/types';

export function MissedCheckpoints({ checkpoints }: { checkpoints: readonly Checkpoint[] }) {
  const { t } = useTranslation('shifts');
  return (
    <Text variant="secondary" tone="secondary" numberOfLines={4}>
      {t('summary.missedNames', { names: checkpoints.map(({ name }) => name).join(' · ') })}
    </Text>
  );
}
