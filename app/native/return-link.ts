/** The scheme is declared in app.json, and the server's APP_RETURN_URL must equal this value. */
export const RETURN_URL = "lendingsavings://payment-return";

// Any app or page can open the link, and the id becomes part of a request path, so only a UUID is accepted.
const RETURN_LINK_PATTERN = new RegExp(`^${RETURN_URL}/?\\?repaymentId=([0-9a-f-]{36})(?:[&#]|$)`);

/** Returns the repayment's id, or undefined if `url` is any other link. */
export function parseReturnLink(url: string): string | undefined {
  return RETURN_LINK_PATTERN.exec(url)?.[1];
}
