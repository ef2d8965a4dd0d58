import type { documentRoutes } from "@lending/core/api/documents.ts";
import type { FastifyInstance } from "fastify";
import type { NotNull } from "kysely";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { Feature, OwnedRow } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { createWorkQueue } from "../../work-queue.ts";
import { readStatement } from "../credit-line/read-statements.ts";
import { readDeposit } from "../deposits/read-deposit.ts";
import { readLoan } from "../loans/read-loan.ts";
import type { DocumentContent, Recipient } from "./content.ts";
import { buildCreditStatement } from "./credit-statement.ts";
import { buildDepositCertificate } from "./deposit-certificate.ts";
import { buildFullPaymentCertificate } from "./full-payment-certificate.ts";
import { renderPdf } from "./layout/render-pdf.ts";
import { buildLoanDisclosure } from "./loan-disclosure.ts";

export const documentsFeature: Feature = { addRoutes: addDocumentRoutes };

/** The end of an id is random, so it keeps the files of two loans apart in a customer's downloads. */
const FILE_SUFFIX_LENGTH = 8;

const MAX_QUEUED_DOCUMENTS = 8;

function addDocumentRoutes(server: FastifyInstance, context: Context): void {
  // Layout runs on the event loop, so each concurrent document would slow every other request.
  const runQueued = createWorkQueue(MAX_QUEUED_DOCUMENTS);

  /** `readSubject` is the read behind the subject's JSON route, and answers 404 to anyone but its owner. */
  function addDocumentRoute<Subject>(
    key: keyof typeof documentRoutes,
    readSubject: (context: Context, key: OwnedRow) => Promise<Subject>,
    buildContent: (subject: Subject, recipient: Recipient) => DocumentContent,
  ): void {
    addRoute(server, key, async ({ userId, params: { id }, reply }) => {
      const subject = await readSubject(context, { id, userId });
      const recipient = await loadRecipient(context.db, userId);
      const content = buildContent(subject, recipient);
      const pdf = await runQueued(() => renderPdf(content, recipient, context.clock.now()));
      const fileName = `${content.fileName}-${id.slice(-FILE_SUFFIX_LENGTH)}.pdf`;
      reply.header("content-disposition", `attachment; filename="${fileName}"`);
      return pdf;
    });
  }

  addDocumentRoute("GET /loans/:id/disclosure.pdf", readLoan, buildLoanDisclosure);
  addDocumentRoute("GET /loans/:id/certificate.pdf", readLoan, buildFullPaymentCertificate);
  addDocumentRoute("GET /credit-line/statements/:id/statement.pdf", readStatement, buildCreditStatement);
  addDocumentRoute("GET /deposits/:id/certificate.pdf", readDeposit, buildDepositCertificate);
}

/** Only a verified customer holds a product, so the name is set. */
function loadRecipient(db: Database, userId: string): Promise<Recipient> {
  return db
    .selectFrom("users")
    .select(["fullName", "language"])
    .where("id", "=", userId)
    .$narrowType<{ fullName: NotNull }>()
    .executeTakeFirstOrThrow();
}
