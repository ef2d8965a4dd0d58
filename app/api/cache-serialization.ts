import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { dropLaterPages, matchesResources } from "./query-client.ts";
import type { Resource } from "./route-types.ts";

/** In UTF-16 code units. Android's AsyncStorage cannot read back a value over 2 MB. */
export const MAX_CACHE_LENGTH = 400_000;

/** Kept ahead of all others when the cache is full. */
const ESSENTIAL_RESOURCES: Resource[] = ["home", "me", "dues"];

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/** Purchase and credit codes, by the id or the expiry time of the object that holds each. */
type SecretCodes = Record<string, string>;

/** Splits the cache into JSON that holds no code, for plain storage, and the codes, for the secure store. */
export function serializeCache(client: PersistedClient): { json: string; codes: SecretCodes } {
  const codes: SecretCodes = {};
  const queries = fitToMaxLength(client.clientState.queries.map(toRestorableQuery));
  const json = JSON.stringify(
    { ...client, clientState: { mutations: [], queries } },
    function (this: object, key, value) {
      if (typeof value !== "string" || !isCodeProperty(this, key)) return value;
      codes[getCodeId(this)] = value;
      return null;
    },
  );
  return { json, codes };
}

export function deserializeCache(json: string, codes: SecretCodes): PersistedClient {
  return JSON.parse(json, function (this: object, key, value) {
    return isCodeProperty(this, key) ? (codes[getCodeId(this)] ?? null) : value;
  });
}

/** An application's `purchaseCode`, or the `code` of a credit code, which unlike a store's or a region's expires. */
function isCodeProperty(holder: object, key: string): boolean {
  return key === "purchaseCode" || (key === "code" && "expiresAt" in holder);
}

function getCodeId(holder: { id?: string; expiresAt?: string }): string {
  return holder.id ?? holder.expiresAt ?? "";
}

/** Keeps the data of a query whose last refetch failed, and has it read again after a restart. */
function toRestorableQuery(query: PersistedQuery): PersistedQuery {
  const data = dropLaterPages(query.state.data);
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Drops the least recently updated queries that do not fit. */
function fitToMaxLength(queries: PersistedQuery[]): PersistedQuery[] {
  const fittingQueries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of [...queries].sort((left, right) => getPriority(right) - getPriority(left))) {
    const length = JSON.stringify(query).length;
    if (length > remainingLength) continue;
    remainingLength -= length;
    fittingQueries.push(query);
  }
  return fittingQueries;
}

function getPriority(query: PersistedQuery): number {
  return matchesResources(query.queryKey, ESSENTIAL_RESOURCES)
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}
