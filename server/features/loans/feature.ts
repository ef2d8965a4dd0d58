import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { listLoans, readLoan } from "./read-loan.ts";
import { writeOffLoan } from "./write-off-loan.ts";

export const loansFeature: Feature = {
  addRoutes: (server, context) => {
    addRoute(server, "GET /loans", ({ userId, query }) => listLoans(context.db, userId, query.cursor));
    addRoute(server, "GET /loans/:id", ({ userId, params: { id } }) => readLoan(context, { id, userId }));
  },
  inboxHandlers: { loan_written_off: writeOffLoan },
};
