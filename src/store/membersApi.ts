import type { Invitation, MemberChanges } from '../domain/members';
import type { Member } from '../domain/types';
import { runQuery, serverApi } from './serverApi';

/** An organization's members. Only supervisors read them, and the phone does not keep them. */
export const { useListMembersQuery, useInviteMemberMutation, useUpdateMemberMutation } =
  serverApi.injectEndpoints({
    endpoints: (builder) => ({
      listMembers: builder.query<Member[], string>({
        queryFn: (orgId, context) =>
          runQuery(context, async (api) => {
            const path = { orgId };
            return (await api.sendJson('get', '/organizations/{orgId}/members', { path })).members;
          }),
        providesTags: ['Members'],
      }),
      inviteMember: builder.mutation<Member, { orgId: string; invitation: Invitation }>({
        queryFn: ({ invitation, ...path }, context) =>
          runQuery(context, (api) =>
            api.sendJson('post', '/organizations/{orgId}/members', { path, body: invitation }),
          ),
        invalidatesTags: ['Members'],
      }),
      updateMember: builder.mutation<
        Member,
        { orgId: string; userId: string; changes: MemberChanges }
      >({
        queryFn: ({ changes, ...path }, context) =>
          runQuery(context, (api) =>
            api.sendJson('patch', '/organizations/{orgId}/members/{userId}', {
              path,
              body: changes,
            }),
          ),
        invalidatesTags: ['Members'],
      }),
    }),
  });
