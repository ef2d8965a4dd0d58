import type { Tokens } from "@lending/core/api/auth.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import { createSigner, createVerifier, TokenError } from "fast-jwt";
import type { Context } from "../../context.ts";
import type { CustomerPrincipal } from "../../http/authentication.ts";

export interface RefreshClaims extends CustomerPrincipal {
  /** How many times the session's refresh token had been rotated when this one was issued. */
  generation: number;
}

type Payload = { sub: string; sid: string } & (
  | { aud: "access"; exp: number }
  | { aud: "refresh"; gen: number }
);

type Verifier = (token: string) => Payload;

type TokenContext = Pick<Context, "config" | "clock">;

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = "HS256";

/** Creating a verifier costs more than using one. */
const verifiersBySecret = new Map<string, Verifier>();

export function signTokens(context: TokenContext, claims: RefreshClaims): Tokens {
  const { userId, sessionId, generation } = claims;
  return {
    accessToken: signAccessToken(context, claims),
    refreshToken: signToken(context, { sub: userId, sid: sessionId, aud: "refresh", gen: generation }),
  };
}

export function signAccessToken(context: TokenContext, { userId, sessionId }: CustomerPrincipal): string {
  const exp = getEpochSeconds(context) + ACCESS_TOKEN_LIFETIME_SECONDS;
  return signToken(context, { sub: userId, sid: sessionId, aud: "access", exp });
}

/** Checks the signature and the expiry, but not that the session still exists. */
export function verifyAccessToken(context: TokenContext, token: string): CustomerPrincipal | undefined {
  const payload = verifySignature(context, token);
  const isValid = payload?.aud === "access" && getEpochSeconds(context) < payload.exp;
  return isValid ? { userId: payload.sub, sessionId: payload.sid } : undefined;
}

/** Checks the signature. The session's row holds the expiry and the current generation. */
export function verifyRefreshToken(context: TokenContext, token: string): RefreshClaims | undefined {
  const payload = verifySignature(context, token);
  if (payload?.aud !== "refresh") return undefined;
  return { userId: payload.sub, sessionId: payload.sid, generation: payload.gen };
}

function signToken({ config }: TokenContext, payload: Payload): string {
  return createSigner({ key: config.tokenSecret, algorithm: ALGORITHM, noTimestamp: true })(payload);
}

function verifySignature({ config }: TokenContext, token: string): Payload | undefined {
  try {
    return getVerifier(config.tokenSecret)(token);
  } catch (error) {
    if (error instanceof TokenError) return undefined;
    throw error;
  }
}

/** It ignores the expiry, which fast-jwt would compare with the system's time instead of the injected clock's. */
function getVerifier(secret: string): Verifier {
  const verifier =
    verifiersBySecret.get(secret) ??
    createVerifier({ key: secret, algorithms: [ALGORITHM], ignoreExpiration: true });
  verifiersBySecret.set(secret, verifier);
  return verifier;
}

function getEpochSeconds({ clock }: TokenContext): number {
  return Math.floor(clock.now().getTime() / SECOND_MS);
}
