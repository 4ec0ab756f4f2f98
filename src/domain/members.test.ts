import { getMemberChanges, searchMembers } from './members';
import type { Member } from './types';

const GUARD: Member = {
  userId: 'user',
  orgId: 'organization',
  email: 'guard@dutybook.test',
  displayName: 'North gate',
  role: 'guard',
  facilityIds: ['first', 'second'],
  active: true,
};

function searchNames(names: string[], query: string) {
  const members = names.map((displayName) => ({ ...GUARD, displayName }));
  return searchMembers(members, query).map(({ displayName }) => displayName);
}

test('finds a name without its accents', () => {
  expect(searchNames(['Portão', 'Dock'], ' PORTAO ')).toEqual(['Portão']);
});

test('sorts numbered names by their number', () => {
  expect(searchNames(['Gate 10', 'Gate 2'], '')).toEqual(['Gate 2', 'Gate 10']);
});

test('leaves unchanged fields and reordered facilities out of the changes', () => {
  expect(
    getMemberChanges(GUARD, { ...GUARD, role: 'client', facilityIds: ['second', 'first'] }),
  ).toEqual({ role: 'client' });
});
