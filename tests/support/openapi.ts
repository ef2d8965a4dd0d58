import type { z } from "zod";
import type { ApiClient } from "./api-client.ts";

export type JsonSchema = z.core.JSONSchema.JSONSchema;
type Location = "path" | "query" | "body";

/** The fields of one request, by where they are sent. */
export type ApiRequest = Partial<Record<Location, Record<string, unknown>>>;

export interface Field {
  location: Location;
  name: string;
  schema: JsonSchema;
}

export interface Operation {
  /** Such as "GET /loans/{id}". */
  key: string;
  method: string;
  path: string;
  /** The name of its security scheme, or "none". */
  auth: string;
  /** Its path and query parameters. */
  parameters: Field[];
  /** The fields of each shape that its JSON body can have. */
  bodyVariants: Field[][];
  /** Set if its body is bytes. */
  maxBodyBytes: number | undefined;
  isIdempotent: boolean;
}

interface OperationObject {
  security?: Record<string, unknown>[];
  parameters?: { in: Location | "header"; name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** Every operation of the server's OpenAPI document. */
export async function listOperations(api: ApiClient) {
  const paths: Record<string, Record<string, OperationObject>> = (await api.get("/openapi.json")).paths;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, source]) => toOperation(method.toUpperCase(), path, source)),
  );
}

function toOperation(method: string, path: string, source: OperationObject): Operation {
  const { security = [], parameters = [], requestBody } = source;
  const jsonSchema = requestBody?.content["application/json"]?.schema;
  return {
    key: `${method} ${path}`,
    method,
    path,
    auth: Object.keys(security[0] ?? {})[0] ?? "none",
    parameters: parameters.flatMap(({ in: location, name, schema }) =>
      location === "header" ? [] : { location, name, schema },
    ),
    bodyVariants: jsonSchema ? (jsonSchema.oneOf ?? [jsonSchema]).map(toBodyFields) : [],
    maxBodyBytes: requestBody?.content["application/octet-stream"]?.schema.maxLength,
    isIdempotent: parameters.some(({ name }) => name === "idempotency-key"),
  };
}

function toBodyFields({ properties = {} }: JsonSchema): Field[] {
  return Object.entries(properties).map(([name, schema]) => ({
    location: "body",
    name,
    schema: schema as JsonSchema,
  }));
}

/** The operation's parameters, and the fields of the body variant whose enumerations `request` matches. */
export function listFields({ parameters, bodyVariants }: Operation, { body = {} }: ApiRequest) {
  const isMatch = ({ name, schema }: Field) =>
    !schema.enum || !(name in body) || schema.enum.some((value) => value === body[name]);
  return [...parameters, ...(bodyVariants.find((fields) => fields.every(isMatch)) ?? [])];
}

export function getFieldValue(request: ApiRequest, { location, name }: Field) {
  return request[location]?.[name];
}

export function replaceFieldValue(
  request: ApiRequest,
  { location, name }: Field,
  value: unknown,
): ApiRequest {
  return { ...request, [location]: { ...request[location], [name]: value } };
}

export function buildUrl(operation: Operation, { path = {}, query = {} }: ApiRequest) {
  const pathname = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(path[name])),
  );
  return `${pathname}?${new URLSearchParams(query as Record<string, string>).toString()}`;
}

export function sendRequest(
  api: ApiClient,
  operation: Operation,
  request: ApiRequest,
  headers?: Record<string, string>,
) {
  return api.send(operation.method, buildUrl(operation, request), request.body, headers);
}
