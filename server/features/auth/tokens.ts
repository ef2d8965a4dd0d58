import { subtle, type webcrypto } from "node:crypto";
import type { Tokens } from "@lending/core/api/auth.ts";
import { MINUTE_MS } from "@lending/core/day.ts";
import { errors, jwtVerify, type JWTVerifyOptions, SignJWT } from "jose";
import type { Context } from "../../context.ts";
import type { CustomerPrincipal } from "../../http/authentication.ts";

export interface RefreshClaims extends CustomerPrincipal {
  /** How many times the session's refresh token had been rotated when this one was issued. */
  generation: number;
}

interface Payload {
  sub: string;
  sid: string;
}

type TokenContext = Pick<Context, "config" | "clock">;

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = "HS256";

/** Given anything but a CryptoKey, jose imports the secret again on every request. */
const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

export async function signTokens(context: TokenContext, claims: RefreshClaims): Promise<Tokens> {
  const refreshToken = await new SignJWT({
    sub: claims.userId,
    sid: claims.sessionId,
    gen: claims.generation,
  })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience("refresh")
    .sign(await getSigningKey(context));
  return { accessToken: await signAccessToken(context, claims), refreshToken };
}

export async function signAccessToken(
  context: TokenContext,
  { userId, sessionId }: CustomerPrincipal,
): Promise<string> {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience("access")
    .setExpirationTime(new Date(context.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(context));
}

/** Checks the signature and the expiry, but not that the session still exists. */
export async function verifyAccessToken(
  context: TokenContext,
  token: string,
): Promise<CustomerPrincipal | undefined> {
  const payload = await verifyToken<Payload>(context, token, "access");
  return payload && { userId: payload.sub, sessionId: payload.sid };
}

/** Checks the signature. The session's row holds the expiry and the current generation. */
export async function verifyRefreshToken(
  context: TokenContext,
  token: string,
): Promise<RefreshClaims | undefined> {
  const payload = await verifyToken<Payload & { gen: number }>(context, token, "refresh");
  return payload && { userId: payload.sub, sessionId: payload.sid, generation: payload.gen };
}

async function verifyToken<Claims>(
  context: TokenContext,
  token: string,
  audience: string,
): Promise<Claims | undefined> {
  const options: JWTVerifyOptions = { algorithms: [ALGORITHM], audience, currentDate: context.clock.now() };
  try {
    const { payload } = await jwtVerify<Claims>(token, await getSigningKey(context), options);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

function getSigningKey({ config: { tokenSecret } }: TokenContext): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(tokenSecret) ??
    subtle.importKey("raw", Buffer.from(tokenSecret), { name: "HMAC", hash: "SHA-256" }, false, [
      "sign",
      "verify",
    ]);
  keysBySecret.set(tokenSecret, key);
  return key;
}
