import type { RouteTable } from "./route-spec.ts";
import { idParamsSchema } from "./schemas.ts";

/** A certificate is refused unless what it certifies is true today. */
export type DocumentRefusal = { code: "loan_not_paid" } | { code: "deposit_not_held" };

const pdfRoute = {
  auth: "customer",
  isCostly: true,
  params: idParamsSchema,
  responseType: "application/pdf",
} as const;

export const documentRoutes = {
  "GET /loans/:id/disclosure.pdf": { ...pdfRoute, summary: "Download a loan's disclosure statement" },
  "GET /loans/:id/certificate.pdf": {
    ...pdfRoute,
    summary: "Download a paid loan's certificate of full payment",
  },
  "GET /credit-line/statements/:id/statement.pdf": {
    ...pdfRoute,
    summary: "Download a credit line statement",
  },
  "GET /deposits/:id/certificate.pdf": {
    ...pdfRoute,
    summary: "Download the certificate of an active or matured time deposit",
  },
} satisfies RouteTable;
