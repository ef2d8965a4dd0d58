import { z } from "zod";

export interface PhotoKey {
  id: string;
  secret: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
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
  fileStoreDirectory: string;
  /** The time limit on each call to the SMS sender, the payment provider or the file store. */
  providerTimeoutMs: number;
  smsDailyLimit: number;
  logLevel: string;
}

const secretSchema = z.string().min(32);

const photoKeysSchema = z
  .string()
  .transform((text) => text.split(",").map((entry) => entry.trim().split(":")))
  .pipe(z.array(z.tuple([z.string().regex(/^\w{1,32}$/), secretSchema])))
  .transform((entries) => entries.map(([id, secret]) => ({ id, secret })));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  APP_RETURN_URL: z.url().default("lendingsavings://payment-return"),
  TOKEN_SECRET: secretSchema,
  PHOTO_KEYS: photoKeysSchema,
  FILE_STORE_DIRECTORY: z.string().min(1),
  PROVIDER_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
  SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(50_000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    appReturnUrl: variables.APP_RETURN_URL,
    tokenSecret: variables.TOKEN_SECRET,
    photoKeys: variables.PHOTO_KEYS,
    fileStoreDirectory: variables.FILE_STORE_DIRECTORY,
    providerTimeoutMs: variables.PROVIDER_TIMEOUT_MS,
    smsDailyLimit: variables.SMS_DAILY_LIMIT,
    logLevel: variables.LOG_LEVEL,
  };
}
