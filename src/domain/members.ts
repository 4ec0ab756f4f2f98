import { z } from 'zod';

import { foldText, sortByName } from './text';
import type { Member } from './types';
import { emailSchema, nameSchema } from './validation';

export const ROLES = ['guard', 'supervisor', 'client'] as const;

export const assignmentSchema = z.object({
  displayName: nameSchema,
  role: z.enum(ROLES),
  facilityIds: z.array(z.string()),
});

export const invitationSchema = assignmentSchema.extend({ email: emailSchema });

export type Assignment = z.output<typeof assignmentSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type MemberChanges = Partial<Assignment & Pick<Member, 'active'>>;

/** Returns the members whose name or address contains `query`, sorted by name. */
export function searchMembers(members: readonly Member[], query: string): Member[] {
  const foldedQuery = foldText(query);
  const matches = members.filter(({ displayName, email }) =>
    foldText(`${displayName} ${email}`).includes(foldedQuery),
  );
  return sortByName(matches, ({ displayName }) => displayName);
}

/** Returns only the fields that differ, so that a save undoes no other supervisor's edit. */
export function getMemberChanges(original: Assignment, edited: Assignment): MemberChanges {
  const { displayName, role, facilityIds } = edited;
  const hasSameFacilities =
    facilityIds.length === original.facilityIds.length &&
    facilityIds.every((id) => original.facilityIds.includes(id));
  return {
    ...(displayName !== original.displayName && { displayName }),
    ...(role !== original.role && { role }),
    ...(!hasSameFacilities && { facilityIds }),
  };
}
