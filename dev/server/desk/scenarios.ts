// The starting state of each acceptance check. Steps are backdated, so that none moves the shared clock.
import {
  addDays,
  addMonths,
  DAY_MS,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  toManilaDay,
} from "@lending/core/day.ts";
import { fromPesos, toCentavos } from "@lending/core/money.ts";
import { SIX_MONTH_LOAN } from "../demo/customers.ts";
import { startDemoRaffle } from "../demo/steps/operator.ts";
import { approveLoan, makePurchase, openCreditLine, startLoan } from "../demo/steps/products.ts";
import { backdateContext, type StepContext } from "../demo/steps/step-context.ts";

export interface Scenario {
  checkNumber: number;
  title: string;
  expectedResult: string;
  /** What to do after signing in. */
  instructions: string;
  /** The check starts before sign-in, so it has no customer. */
  isForeignNumber?: true;
  /** Runs for a new, verified customer. */
  prepareCustomer?: (context: StepContext) => Promise<void>;
}

const CODE_TIME_LEFT_MS = 10 * MINUTE_MS;
const LOAN_START_TIME_MS = 14 * HOUR_MS;

export const SCENARIOS: Scenario[] = [
  {
    checkNumber: 1,
    title: "A foreign number",
    expectedResult: "The app shows an error, and no code is sent.",
    instructions: "No text should reach the SMS inbox.",
    isForeignNumber: true,
  },
  {
    checkNumber: 2,
    title: "Home with no products",
    expectedResult: "Only the four offer cards appear, with no balances.",
    instructions: "Look at Home.",
  },
  {
    checkNumber: 3,
    title: "A low down payment",
    expectedResult: "₱9,000 down on a ₱100,000 motorcycle is blocked with “minimum 10%”.",
    instructions: "Open the motorcycle loan, enter a price of 100,000 and 9,000 down, and continue.",
  },
  {
    checkNumber: 4,
    title: "The product loan's limit",
    expectedResult: "₱60,001 is refused. ₱60,000 at 0% over 12 months is ₱5,000.00 a month.",
    instructions: "Open the product loan and watch the 12-month plan as you enter 60,001, then 60,000.",
  },
  {
    checkNumber: 5,
    title: "A purchase code expires",
    expectedResult: "24 hours after approval, the status is expired and the code is hidden.",
    instructions:
      "Open the application, whose code has 10 minutes left. Wait, or press +15 min on the calendar.",
    prepareCustomer: (context) => {
      const approvedAt = new Date(context.clock.now().getTime() - DAY_MS + CODE_TIME_LEFT_MS);
      return approveLoan(backdateContext(context, approvedAt), "appliances", SIX_MONTH_LOAN);
    },
  },
  {
    checkNumber: 6,
    title: "A purchase over the limit",
    expectedResult: "With ₱19,500 of ₱20,000 used, ₱1,000 is declined and ₱500 shows as available.",
    instructions: "Open the credit line, choose Use credit and enter 1,000.",
    prepareCustomer: async (context) => {
      await openCreditLine(context, 20_000);
      // 1% cashback of ₱196.97 lowers the used amount to ₱19,500.00.
      await makePurchase(context, "appliances", toCentavos(1_969_697));
    },
  },
  {
    checkNumber: 7,
    title: "The cashback cap",
    expectedResult: "Purchases that would earn ₱1,400 show a month's total of ₱1,250.",
    instructions: "Open the credit line, which has purchases of ₱100,000 and ₱40,000 at 1% cashback.",
    prepareCustomer: async (context) => {
      await openCreditLine(context, 250_000);
      await makePurchase(context, "appliances", fromPesos(100_000));
      await makePurchase(context, "computers", fromPesos(40_000));
    },
  },
  {
    checkNumber: 8,
    title: "The time deposit",
    expectedResult: "₱4,999 is blocked. ₱10,000 at 5% for 12 months nets about ₱400.",
    instructions: "Open the time deposit and try 4,999, then 10,000 for 12 months.",
  },
  {
    checkNumber: 9,
    title: "A late installment",
    expectedResult: "The installment is late, the loan is overdue, and a penalty is shown.",
    instructions: "Open the loan, whose first due date has just passed.",
    prepareCustomer: (context) => startLoanDueIn(context, -1),
  },
  {
    checkNumber: 10,
    title: "A failed payment",
    expectedResult: "The repayment is failed, the balance is unchanged, and a toast appears.",
    instructions: "Pay the installment, and choose “Fail the payment” on the payment page.",
    prepareCustomer: (context) => startLoanDueIn(context, 5),
  },
  {
    checkNumber: 11,
    title: "Airplane mode",
    expectedResult: "Home shows cached balances with a timestamp, and Pay is disabled.",
    instructions: "Once Home has loaded, turn on Airplane mode in the panel beside the app.",
    prepareCustomer: (context) => startLoanDueIn(context, 5),
  },
  {
    checkNumber: 12,
    title: "One login entry a day",
    expectedResult: "Two sign-ins in one day earn exactly one raffle entry.",
    instructions: "Sign out under Account, sign in again, and open the raffle from Home.",
    prepareCustomer: ensureOpenRaffle,
  },
];

/** The first due date is up to three days earlier than `dayCount` if the month before it lacks that date. */
function startLoanDueIn(context: StepContext, dayCount: number): Promise<void> {
  const dueDate = addDays(toManilaDay(context.clock.now()), dayCount);
  const startedAt = new Date(getStartOfDay(addMonths(dueDate, -1)).getTime() + LOAN_START_TIME_MS);
  return startLoan(backdateContext(context, startedAt), "appliances", SIX_MONTH_LOAN);
}

async function ensureOpenRaffle({ db, clock }: StepContext): Promise<void> {
  const openRaffle = await db
    .selectFrom("raffles")
    .select("id")
    .where("status", "=", "open")
    .executeTakeFirst();
  if (!openRaffle) await startDemoRaffle(db, clock.now());
}
