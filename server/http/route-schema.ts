import type { RouteSpec } from "@lending/core/api/route-spec.ts";
import type { FastifySchema } from "fastify";
import { z } from "zod";

const idempotencyHeadersSchema = z.looseObject({
  "idempotency-key": z
    .string()
    .regex(/^[ -~]{1,128}$/, "Expected 1 to 128 printable ASCII characters")
    .optional(),
});

const problemResponse = {
  description: "RFC 9457 problem details, with a stable `code` and the figures that its message needs",
  content: {
    "application/problem+json": {
      schema: z.looseObject({ title: z.string(), status: z.int(), code: z.string() }),
    },
  },
};

export function getSuccessStatus(spec: RouteSpec): number {
  if (spec.isIdempotent) return 201;
  return spec.response || spec.responseType ? 200 : 204;
}

function getSuccessResponse(spec: RouteSpec): unknown {
  if (!spec.responseType) return spec.response ?? z.undefined();
  return { description: spec.summary, content: { [spec.responseType]: { schema: z.string() } } };
}

/** One schema drives validation, serialization and the OpenAPI document. */
export function toFastifySchema(spec: RouteSpec): FastifySchema {
  return {
    summary: spec.summary,
    security: spec.auth === "none" ? [] : [{ [spec.auth]: [] }],
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.isIdempotent && { headers: idempotencyHeadersSchema }),
    response: { [getSuccessStatus(spec)]: getSuccessResponse(spec), default: problemResponse },
  };
}

/** Validates a response and drops its undeclared fields. Zod compiles only parsing, so this does not use `encode`. */
export function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}
