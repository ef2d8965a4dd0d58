import type { Feature } from "../../feature.ts";
import { refreshAccounts } from "./refresh-accounts.ts";

export const ledgerFeature: Feature = {
  dueJobs: [{ table: "accounts", batchSize: 200, processRows: refreshAccounts }],
  inboxHandlers: { account_changed: (tx, account) => refreshAccounts(tx, [account]) },
};
