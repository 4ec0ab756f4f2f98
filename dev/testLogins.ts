/** The accounts that `server/dev/` seeds. Their codes arrive in the dev inbox. */
export const TEST_LOGINS = {
  supervisor: 'supervisor@dutybook.test',
  guard: 'guard@dutybook.test',
  client: 'client@dutybook.test',
};
