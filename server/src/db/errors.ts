import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const NETWORK_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** `pg` raises these with no code. */
const LOST_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Whether a concurrent write caused `error`, so that reading and writing again can succeed. */
export function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === UNIQUE_VIOLATION || error.code === DEADLOCK_DETECTED)
  );
}

/** Whether `error`, or one of its causes, means that PostgreSQL cannot be reached. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    UNAVAILABLE_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODE.test(code) ||
    LOST_CONNECTION_MESSAGE.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}
