import { DatabaseError } from "pg";

/** Connection failure, idle transaction timeout, read-only standby, rollback, no resources, timeout or shutdown. */
const TRANSIENT_SQLSTATE = /^(08|25P03|25006|40|53|57)/;

const NETWORK_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^Query read timeout|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether `error` means that the database is down or overloaded, so that the same request may succeed later. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  const { code = "", message } = error;
  if (error instanceof DatabaseError) return error.severity === "FATAL" || TRANSIENT_SQLSTATE.test(code);
  return NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}
