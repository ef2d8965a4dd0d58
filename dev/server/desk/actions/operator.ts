import { idSchema } from "@lending/core/api/schemas.ts";
import { z } from "zod";
import { callOperatorFunction, type OperatorArguments, startDemoRaffle } from "../../demo/steps/operator.ts";
import { addAction } from "../action.ts";
import type { DeskServer } from "../desk-server.ts";
import {
  integerArgumentSchema,
  pesosArgumentSchema,
  rateArgumentSchema,
  textArgumentSchema,
} from "../field-schemas.ts";

interface OperatorAction {
  argumentsSchema: z.ZodType<OperatorArguments>;
  message: string;
}

const idWithNoteSchema = z.object({ id: idSchema, note: textArgumentSchema });
const termsSchema = z.object({
  id: idSchema,
  monthlyRate: rateArgumentSchema,
  creditLimit: pesosArgumentSchema,
});

/** Keyed by the name of the `ops` function, which is also the action's. */
const OPERATOR_ACTIONS: Record<string, OperatorAction> = {
  verify_kyc: { argumentsSchema: z.object({ userId: idSchema }), message: "The customer is verified." },
  reject_kyc: {
    argumentsSchema: z.object({ userId: idSchema, note: textArgumentSchema }),
    message: "Rejected. The customer sees your note and can submit again.",
  },
  approve_application: {
    argumentsSchema: termsSchema.extend({ statementDay: integerArgumentSchema.optional() }),
    message: "The application is approved.",
  },
  reject_application: { argumentsSchema: idWithNoteSchema, message: "The application is rejected." },
  record_payout: {
    argumentsSchema: z.object({ id: idSchema, reference: textArgumentSchema, amount: pesosArgumentSchema }),
    message: "The payout is recorded.",
  },
  decline_payout: { argumentsSchema: idWithNoteSchema, message: "The payout is declined." },
  set_credit_terms: {
    argumentsSchema: termsSchema,
    message: "Saved. A new limit applies now, and a new rate after the next statement.",
  },
  freeze_credit_line: { argumentsSchema: z.object({ id: idSchema }), message: "The credit line is frozen." },
  unfreeze_credit_line: { argumentsSchema: z.object({ id: idSchema }), message: "Your freeze is lifted." },
  waive_penalty: {
    argumentsSchema: z.object({ loanId: idSchema, seq: integerArgumentSchema, note: textArgumentSchema }),
    message: "The penalty is waived.",
  },
  write_off_loan: {
    argumentsSchema: z.object({ loanId: idSchema, note: textArgumentSchema }),
    message: "The loan is written off.",
  },
  draw_raffle: {
    argumentsSchema: z.object({ id: idSchema, seed: textArgumentSchema }),
    message: "The raffle is drawn.",
  },
};

export function addOperatorActions({ http, context, scheduler }: DeskServer): void {
  for (const [functionName, { argumentsSchema, message }] of Object.entries(OPERATOR_ACTIONS)) {
    addAction(http, functionName, argumentsSchema, async (namedArguments) => {
      await callOperatorFunction(context.db, functionName, namedArguments);
      await scheduler.runDueWork();
      return message;
    });
  }

  addAction(http, "start_raffle", z.object({}), async () => {
    await startDemoRaffle(context.db, context.clock.now());
    return "A new raffle is running.";
  });
}
