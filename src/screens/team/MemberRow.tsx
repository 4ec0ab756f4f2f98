import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import type { Member } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectFacilityById, selectUserId } from '../../store/selectors/account';
import { getMemberTone } from './roleAppearance';

interface MemberRowProps {
  member: Member;
  position: RowPosition;
}

export const MemberRow = memo(function MemberRow({ member, position }: MemberRowProps) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { userId, displayName, role, facilityIds, active } = member;
  const isSelf = useAppSelector(selectUserId) === userId;
  const firstFacility = useAppSelector((state) =>
    selectFacilityById(state, facilityIds[0] ?? null),
  );

  function describeFacilities(): string {
    const count = facilityIds.length;
    if (role === 'supervisor') {
      return t('facilities.all');
    }
    if (count === 1 && firstFacility) {
      return firstFacility.name;
    }
    return count === 0 ? t('facilities.none') : t('facilities.count', { count });
  }

  return (
    <ListRow
      title={displayName}
      subtitle={`${t(`role.${role}.name`)} · ${describeFacilities()}`}
      subtitleTone={active && facilityIds.length === 0 ? 'warning' : 'secondary'}
      leading={<Avatar name={displayName} tone={getMemberTone(member)} />}
      trailing={
        <>
          {isSelf && <Badge isCompact label={t('you')} tone="neutral" />}
          <Icon name="chevron-right" size={20} tone="secondary" />
        </>
      }
      position={position}
      onPress={() => navigation.navigate('MemberEditor', { member })}
    />
  );
});
