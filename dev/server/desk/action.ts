import { RefusalError } from "@lending/server/refusal-error.ts";
import type { FastifyInstance } from "fastify";
import type { z } from "zod";
import { handleActionError } from "./refusals.ts";

export const ACTION_PATH_PREFIX = "/dev/desk/";

/** Serves one button of the desk. `runAction` receives the form's fields, and returns the message to show. */
export function addAction<Fields>(
  http: FastifyInstance,
  name: string,
  fieldsSchema: z.ZodType<Fields>,
  runAction: (fields: Fields) => Promise<string>,
): void {
  const options = { schema: { hide: true, body: fieldsSchema }, errorHandler: handleActionError };
  // Fastify has validated the body against `fieldsSchema`.
  http.post(ACTION_PATH_PREFIX + name, options, async ({ body }) => ({
    message: await runAction(body as Fields),
  }));
}

/** Calls another route of this server in process, and rethrows its refusal. */
export async function postToRoute<Response>(
  http: FastifyInstance,
  url: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<Response> {
  const response = await http.inject({ method: "POST", url, body, headers });
  if (response.statusCode >= 400) throw new RefusalError(response.json(), response.statusCode);
  return response.json();
}
