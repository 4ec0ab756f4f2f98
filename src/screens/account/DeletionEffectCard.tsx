import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Fact } from '../../components/Fact';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import type { DeletionEffect } from '../../store/deletionApi';

interface DeletionEffectCardProps {
  organization: DeletionEffect;
  successorId: string | undefined;
  onChooseSuccessor(userId: string): void;
}

/** What deleting the account does to one organization, and what the user decides about it. */
export function DeletionEffectCard({
  organization: { orgId, name, effect, successors },
  successorId,
  onChooseSuccessor,
}: DeletionEffectCardProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isDeleted = effect === 'delete';
  const hasFacilities = useAppSelector(({ account }) =>
    account.facilities.some((facility) => facility.orgId === orgId),
  );

  return (
    <Card>
      <Fact
        icon={isDeleted ? 'domain-remove' : 'domain'}
        tone={isDeleted ? 'danger' : 'accent'}
        title={name}
        text={t(isDeleted ? 'deletion.organizationDeleted' : 'deletion.recordsStay')}
      />
      {hasFacilities && (
        <Button
          variant="tinted"
          isCompact
          icon="tray-arrow-up"
          label={t('deletion.export')}
          onPress={() => navigation.navigate('Export', { orgId })}
        />
      )}
      {effect === 'successor_required' && (
        <>
          <Text variant="labelStrong">{t('deletion.successor')}</Text>
          <ListGroup radioGroupLabel={t('deletion.successor')}>
            {successors.map(({ userId, displayName }) => (
              <ChoiceRow
                key={userId}
                role="radio"
                label={displayName}
                isChecked={userId === successorId}
                onPress={() => onChooseSuccessor(userId)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Card>
  );
}
