import { groupFacilities, isFacilityNameTaken } from './facilities';
import type { Facility, Membership } from './types';

const buildFacility = (name: string, orgId = 'first') => ({ id: name, orgId, name }) as Facility;
const memberships = [{ orgId: 'first' }, { orgId: 'second' }] as Membership[];

function listNames(facilities: Facility[], query = '') {
  return groupFacilities(memberships, facilities, query).map((group) =>
    group.facilities.map(({ name }) => name),
  );
}

describe('groupFacilities', () => {
  it('makes one group for each organization', () => {
    const facilities = [buildFacility('Dock', 'second'), buildFacility('Tower')];

    expect(listNames(facilities)).toEqual([['Tower'], ['Dock']]);
  });

  it('sorts numbers in names by value', () => {
    const facilities = [buildFacility('Gate 10'), buildFacility('Gate 2')];

    expect(listNames(facilities)).toEqual([['Gate 2', 'Gate 10']]);
  });

  it('matches the query without case or accents', () => {
    const facilities = [buildFacility('Edifício São João'), buildFacility('Dock', 'second')];

    expect(listNames(facilities, ' SAO ')).toEqual([['Edifício São João']]);
  });
});

describe('isFacilityNameTaken', () => {
  const facilities = [buildFacility('Café Dock')];

  it('is true for a name that differs only in case and accents', () => {
    expect(isFacilityNameTaken(facilities, { orgId: 'first', name: 'cafe dock' })).toBe(true);
  });

  it('is false in another organization', () => {
    expect(isFacilityNameTaken(facilities, { orgId: 'second', name: 'Café Dock' })).toBe(false);
  });

  it('is false for the facility that has the name', () => {
    expect(isFacilityNameTaken(facilities, buildFacility('Café Dock'))).toBe(false);
  });
});
