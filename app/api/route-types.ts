import type { RouteInput, RouteKey, RouteOutput, Routes } from "@lending/core/api/routes.ts";

export type Bytes = Uint8Array<ArrayBuffer>;

/** `{ [Name]: Value }`, which is absent if the route has no such part, and optional if all of its members are. */
type RequestPart<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Partial<Value> extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

export type RequestInput<Key extends RouteKey> = RequestPart<"params", RouteInput<Key, "params">> &
  RequestPart<"query", RouteInput<Key, "query">> &
  RequestPart<"body", Routes[Key] extends { rawBody: object } ? Bytes : RouteInput<Key, "body">> &
  RequestParts;

export type ResponseBody<Key extends RouteKey> = Routes[Key] extends { responseType: "application/pdf" }
  ? Bytes
  : RouteOutput<Key, "response">;

/** The input of any route. */
export interface RequestParts {
  params?: object;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

export type SendRequest = <Key extends RouteKey>(
  route: Key,
  input: RequestInput<Key>,
) => Promise<ResponseBody<Key>>;

export type QueryRoute = Extract<RouteKey, `GET ${string}`>;

export type PagedRoute = {
  [Key in QueryRoute]: ResponseBody<Key> extends { nextCursor: string | null } ? Key : never;
}[QueryRoute];

type FirstSegment<Path> = Path extends `${infer Segment}/${string}` ? Segment : Path;
type ResourceOf<Key> = Key extends `${string} /${infer Path}` ? FirstSegment<Path> : never;

/** The first path segment, by which cached responses are invalidated: "loans" for "GET /loans/:id". */
export type Resource = ResourceOf<RouteKey>;

export function getResource(route: RouteKey): Resource {
  return route.split("/")[1] as Resource;
}
