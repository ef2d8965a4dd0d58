import type { Home, HomeAccount } from "@lending/core/api/home.ts";
import { definePagedQuery, defineQuery } from "../../api/query-definitions.ts";
import type { QueryRoute, RequestInput, ResponseBody } from "../../api/route-types.ts";
import type { Session } from "../../runtime/session.ts";

const MAX_PREFETCHED_ACCOUNTS = 10;

type CacheAccess = Pick<Session, "client" | "queryClient">;

interface Detail {
  /** It is cached, and agrees with Home. */
  isCurrent: boolean;
  prefetch: () => Promise<void>;
}

/**
 * Caches the screens behind Home's cards, and Activity, so that they open offline. To save data, a cached
 * response is read again only if Home contradicts it, however old it is.
 */
export async function prefetchDetails(session: CacheAccess, home: Home): Promise<void> {
  const details = [
    ...home.applications.map(({ id, status }) =>
      defineDetail(
        session,
        "GET /applications/:id",
        { params: { id } },
        (cached) => cached.status === status,
      ),
    ),
    ...home.accounts
      .slice(0, MAX_PREFETCHED_ACCOUNTS)
      .map((account) => defineAccountDetail(session, account)),
  ];
  const outdatedDetails = details.filter((detail) => !detail.isCurrent);
  if (outdatedDetails.length === 0) return;
  await Promise.all([
    ...outdatedDetails.map((detail) => detail.prefetch()),
    session.queryClient.prefetchInfiniteQuery(definePagedQuery(session.client, "GET /activity", {})),
  ]);
}

function defineAccountDetail(session: CacheAccess, { id, card, balance, nextDue }: HomeAccount): Detail {
  if (card.product === "credit") {
    return defineDetail(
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
    return defineDetail(
      session,
      "GET /deposits/:id",
      { params: { id } },
      (deposit) => deposit.status === card.status && deposit.balance === balance,
    );
  }
  return defineDetail(
    session,
    "GET /loans/:id",
    { params: { id } },
    (loan) => loan.status === card.status && loan.outstanding === balance,
  );
}

function defineDetail<Key extends QueryRoute>(
  { client, queryClient }: CacheAccess,
  route: Key,
  input: RequestInput<Key>,
  matchesHome: (cached: ResponseBody<Key>) => boolean,
): Detail {
  const query = defineQuery(client, route, input);
  const cached = queryClient.getQueryData<ResponseBody<Key>>(query.queryKey);
  return {
    isCurrent: cached !== undefined && matchesHome(cached),
    prefetch: () => queryClient.prefetchQuery({ ...query, staleTime: 0 }),
  };
}
