import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

/** Serves the OpenAPI document, which is generated from the schemas of the routes added afterwards. */
export async function addOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Lending Savings API",
        version: "1",
        description: "Amounts are integer centavos. Days are Manila's.",
      },
      components: {
        securitySchemes: {
          customer: { type: "http", scheme: "bearer", description: "An access token" },
          store: { type: "http", scheme: "bearer", description: "A store key" },
        },
      },
    },
  });
  server.get("/openapi.json", { schema: { summary: "This document", security: [] } }, () => server.swagger());
}

/** A raw body has no zod schema, so the document would otherwise omit it. */
export const describeRawBody: typeof jsonSchemaTransform = (input) => {
  const { schema, url } = jsonSchemaTransform(input);
  const body = { type: "string", format: "binary", maxLength: input.route.bodyLimit };
  return { url, schema: { ...schema, consumes: ["application/octet-stream"], body } };
};
