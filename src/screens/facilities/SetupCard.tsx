import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { useCheckpoints } from '../../hooks/useCheckpoints';
import { useFacility } from '../../hooks/useFacility';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsSupervisor, selectRecordingBlock } from '../../store/selectors/account';
import { selectHasLoadedCheckpoints } from '../../store/selectors/checkpoints';
import { selectOpenShift } from '../../store/selectors/records';
import { updatePreferences } from '../../store/slices/preferences';

const SETUP_PERIOD_MS = 14 * DAY_MS;

/** The steps left to set up a new facility, for its supervisor while off shift. */
export function SetupCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id: facilityId, createdAt, instructions } = useFacility();
  const hasCheckpoints = useCheckpoints().length > 0;
  const nowMs = useNow(HOUR_MS);
  const hasInvitedMember = useAppSelector((state) => state.preferences.hasInvitedMember);
  const hiddenIds = useAppSelector((state) => state.preferences.hiddenSetupFacilityIds);
  const canSetUp = useAppSelector(
    (state) =>
      selectIsSupervisor(state) &&
      selectHasLoadedCheckpoints(state, facilityId) &&
      !selectOpenShift(state) &&
      !selectRecordingBlock(state, nowMs),
  );

  const steps = [
    {
      name: 'route',
      icon: 'map-marker-path',
      tone: 'patrol',
      isDone: hasCheckpoints,
      openScreen: () => navigation.navigate('Checkpoints'),
    },
    {
      name: 'instructions',
      icon: 'clipboard-text-outline',
      tone: 'warning',
      isDone: instructions !== null,
      openScreen: () => navigation.navigate('FacilityEditor', { facilityId }),
    },
    {
      name: 'team',
      icon: 'account-plus-outline',
      tone: 'accent',
      isDone: hasInvitedMember,
      openScreen: () => navigation.navigate('InviteMember'),
    },
  ] as const;
  const remainingSteps = steps.filter(({ isDone }) => !isDone);
  const isNew = nowMs - Date.parse(createdAt) < SETUP_PERIOD_MS;

  if (!canSetUp || !isNew || hiddenIds.includes(facilityId) || remainingSteps.length === 0) {
    return null;
  }
  const hideCard = () =>
    dispatch(updatePreferences({ hiddenSetupFacilityIds: [...hiddenIds, facilityId] }));
  return (
    <>
      <SectionHeader
        title={t('setup.title')}
        action={{ label: t('setup.hide'), onPress: hideCard }}
      />
      <ListGroup>
        {remainingSteps.map(({ name, icon, tone, openScreen }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`setup.${name}.title`)}
            subtitle={t(`setup.${name}.message`)}
            maxLineCount={0}
            trailing={<Icon name="chevron-right" size={20} tone="secondary" />}
            onPress={openScreen}
          />
        ))}
      </ListGroup>
    </>
  );
}
