import type { Home, HomeAccount, HomeApplication } from "@lending/core/api/home.ts";
import { definePagedQuery, defineQuery } from "../../api/query-definitions.ts";
import type { PagedRoute, QueryRoute, RequestInput, ResponseBody } from "../../api/route-types.ts";
import type { Session } from "../../runtime/session.ts";

const MAX_PREFETCHED_ACCOUNTS = 10;

type CacheAccess = Pick<Session, "client" | "queryClient">;

/**
 * Caches the screens behind Home's cards, and Activity, so that they open offline. To save data, a cached
 * response is read again only if Home contradicts it, however old it is.
 */
export function prefetchDetails(session: CacheAccess, { applications, accounts }: Home): void {
  for (const application of applications) prefetchApplication(session, application);
  for (const account of accounts.slice(0, MAX_PREFETCHED_ACCOUNTS)) {
    const wasOutdated = prefetchAccount(session, account);
    if (!wasOutdated) continue;
    prefetchPages(session, "GET /activity", {});
    if (account.card.product === "credit")
      prefetchPages(session, "GET /credit-line/transactions", { query: { creditLineId: account.id } });
  }
}

function prefetchApplication(session: CacheAccess, { id, status }: HomeApplication): void {
  prefetchIfOutdated(
    session,
    "GET /applications/:id",
    { params: { id } },
    (cached) => cached.status === status,
  );
}

function prefetchAccount(session: CacheAccess, { id, card, balance, nextDue }: HomeAccount): boolean {
  if (card.product === "credit") {
    return prefetchIfOutdated(
      session,
      "GET /credit-line",
      { query: { creditLineId: id } },
      (line) =>
        line.status === card.status &&
        line.used === balance &&
        line.limit === card.limit &&
        line.dues[0]?.dueDate === nextDue?.dueDate,
    );
  }
  if (card.product === "deposit") {
    return prefetchIfOutdated(
      session,
      "GET /deposits/:id",
      { params: { id } },
      (deposit) => deposit.status === card.status && deposit.balance === balance,
    );
  }
  return prefetchIfOutdated(
    session,
    "GET /loans/:id",
    { params: { id } },
    (loan) => loan.status === card.status && loan.outstanding === balance,
  );
}

/** Returns whether the cached response was missing or failed `matchesHome`. */
function prefetchIfOutdated<Key extends QueryRoute>(
  { client, queryClient }: CacheAccess,
  route: Key,
  input: RequestInput<Key>,
  matchesHome: (cached: ResponseBody<Key>) => boolean,
): boolean {
  const query = defineQuery(client, route, input);
  const cached = queryClient.getQueryData<ResponseBody<Key>>(query.queryKey);
  const isOutdated = cached === undefined || !matchesHome(cached);
  if (isOutdated) void queryClient.prefetchQuery({ ...query, staleTime: 0 });
  return isOutdated;
}

function prefetchPages<Key extends PagedRoute>(
  { client, queryClient }: CacheAccess,
  route: Key,
  input: RequestInput<Key>,
): void {
  void queryClient.prefetchInfiniteQuery(definePagedQuery(client, route, input));
}
