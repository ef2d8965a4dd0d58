import { z } from "zod";

export interface PhotoKey {
  id: string;
  secret: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  /** The time limit on each SQL statement, including its wait for locks. */
  statementTimeoutMs: number;
  host: string;
  port: number;
  /** The origin at which phones and the payment provider reach this server. */
  publicUrl: string;
  /** The link from the payment page back to the app. */
  appReturnUrl: string;
  /** Signs access tokens and keys the hashes of sign-in codes. */
  tokenSecret: string;
  /** The first key encrypts new photos; any of them decrypts. */
  photoKeys: PhotoKey[];
  /** Empty when the deployer supplies a file store. */
  fileStoreDirectory: string;
  /** The time limit on each call to the SMS sender, the payment provider or the file store. */
  providerTimeoutMs: number;
  smsDailyLimit: number;
  /** The addresses and CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** Counted by each server: requests a minute to all routes, and requests an hour to each costly route. */
  rateLimits: {
    perAddress: number;
    perCredential: number;
    costlyPerAddress: number;
    costlyPerCustomer: number;
  };
  minAppVersion: string | undefined;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

/** Used by every command except `npm start`. */
export const DEFAULT_DATABASE_URL: string = "postgres://postgres:postgres@127.0.0.1:5432/lending_savings";

const secretSchema = z.string().min(32, "Expected a secret of at least 32 characters: openssl rand -hex 32");

const listSchema = z.string().transform((text) => text.split(",").map((entry) => entry.trim()));

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "Expected an IP address or CIDR range",
);

const photoKeysSchema = listSchema
  .transform((entries) => entries.map((entry) => entry.split(":")))
  .pipe(z.array(z.tuple([z.string().regex(/^\w{1,32}$/), secretSchema], "Expected ID:SECRET")))
  .transform((entries) => entries.map(([id, secret]) => ({ id, secret })))
  .refine(
    (keys) => new Set(keys.map(({ id }) => id)).size === keys.length,
    "Expected a different ID for each key",
  );

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  STATEMENT_TIMEOUT_MS: z.coerce.number().int().positive().default(15_000),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  APP_RETURN_URL: z.url().default("lendingsavings://payment-return"),
  TOKEN_SECRET: secretSchema,
  PHOTO_KEYS: photoKeysSchema,
  FILE_STORE_DIRECTORY: z.string().default(""),
  PROVIDER_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
  SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(50_000),
  TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).default([]),
  RATE_LIMIT_PER_ADDRESS: z.coerce.number().int().positive().default(30_000),
  RATE_LIMIT_PER_CREDENTIAL: z.coerce.number().int().positive().default(1200),
  RATE_LIMIT_COSTLY_PER_ADDRESS: z.coerce.number().int().positive().default(1000),
  RATE_LIMIT_COSTLY_PER_CUSTOMER: z.coerce.number().int().positive().default(60),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "Expected a version such as 1.2.0")
    .optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

/** Throws one error that names every invalid variable, and none of their values. An empty variable is unset. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const entries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? "Required, but not set" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(["Invalid configuration (see docs/deployment.md):", ...lines].join("\n"));
}

export function parseConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    statementTimeoutMs: variables.STATEMENT_TIMEOUT_MS,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    appReturnUrl: variables.APP_RETURN_URL,
    tokenSecret: variables.TOKEN_SECRET,
    photoKeys: variables.PHOTO_KEYS,
    fileStoreDirectory: variables.FILE_STORE_DIRECTORY,
    providerTimeoutMs: variables.PROVIDER_TIMEOUT_MS,
    smsDailyLimit: variables.SMS_DAILY_LIMIT,
    trustedProxies: variables.TRUST_PROXY,
    rateLimits: {
      perAddress: variables.RATE_LIMIT_PER_ADDRESS,
      perCredential: variables.RATE_LIMIT_PER_CREDENTIAL,
      costlyPerAddress: variables.RATE_LIMIT_COSTLY_PER_ADDRESS,
      costlyPerCustomer: variables.RATE_LIMIT_COSTLY_PER_CUSTOMER,
    },
    minAppVersion: variables.MIN_APP_VERSION,
    logLevel: variables.LOG_LEVEL,
  };
}
