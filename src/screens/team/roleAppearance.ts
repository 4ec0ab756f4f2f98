import type { IconName } from '../../components/Icon';
import type { Member, Role } from '../../domain/types';
import type { Tone } from '../../styles/theme';

export const ROLE_APPEARANCES: Record<Role, { icon: IconName; tone: Tone }> = {
  guard: { icon: 'shield-account-outline', tone: 'accent' },
  supervisor: { icon: 'account-tie-outline', tone: 'patrol' },
  client: { icon: 'monitor-eye', tone: 'success' },
};

export function getMemberTone({ role, active }: Member): Tone {
  return active ? ROLE_APPEARANCES[role].tone : 'neutral';
}
