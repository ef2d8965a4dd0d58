import { formatDay, formatInstant } from "@lending/core/day-text.ts";
import { addDays, type Day, getStartOfDay, HOUR_MS, toManilaDay } from "@lending/core/day.ts";
import type { Database } from "@lending/server/db/database.ts";
import type { NotNull } from "kysely";
import { CLOCK_JUMPS } from "../actions/calendar.ts";
import { MAX_ROW_COUNT, type Panel, type Row } from "../panel.ts";

interface JumpTarget {
  id: string;
  instant: Date;
  description: string;
}

const MORNING_MS = 9 * HOUR_MS;

const CONTROL_ROWS: Row[] = [
  { id: "clock-jumps", title: "Move ahead", buttons: CLOCK_JUMPS },
  {
    id: "clock-entry",
    title: "Choose a time",
    isCollapsed: true,
    fields: [{ name: "manilaTime", label: "Manila time", type: "datetime-local" }],
    buttons: [{ label: "Set the clock", action: "set_manila_time" }],
  },
];

export async function loadCalendarPanel(db: Database, now: Date): Promise<Panel> {
  const targets = [
    ...(await loadDueDateTargets(db, toManilaDay(now))),
    ...(await loadMaturityTargets(db)),
    ...(await loadRaffleTargets(db)),
  ];
  const rows = targets
    .toSorted((left, right) => left.instant.getTime() - right.instant.getTime())
    .map(toJumpRow);
  return {
    id: "calendar",
    title: "Calendar",
    description:
      "Every customer shares one clock, and it only moves forward. Codes expire, unpaid installments turn late, " +
      "statements close and deposits mature. A jump of 90 days signs everyone out. Only npm run dev:reset goes back.",
    lists: [{ rows: CONTROL_ROWS }, { title: "Jump to", emptyText: "Nothing is coming up.", rows }],
  };
}

function toJumpRow({ id, instant, description }: JumpTarget): Row {
  return {
    id: `jump-${id}`,
    title: formatInstant(instant, "en"),
    details: [description],
    hiddenFields: { instant: instant.toISOString() },
    buttons: [{ label: "Jump", action: "set_clock" }],
  };
}

/** The day after each customer's next installment or statement is due. */
async function loadDueDateTargets(db: Database, today: Day): Promise<JumpTarget[]> {
  const installmentDues = db
    .selectFrom("installments")
    .innerJoin("loans", "loans.id", "installments.loanId")
    .select(["loans.userId", "dueDate"])
    .where("installments.status", "in", ["upcoming", "due"]);
  const statementDues = db
    .selectFrom("statements")
    .innerJoin("creditLines", "creditLines.id", "statements.creditLineId")
    .select(["creditLines.userId", "dueDate"])
    .where("statements.status", "=", "open");
  const dues = await db
    .selectFrom(installmentDues.unionAll(statementDues).as("dues"))
    .innerJoin("users", "users.id", "dues.userId")
    .select((eb) => ["users.id", "fullName", eb.fn.min("dueDate").as("dueDate")])
    .where("dueDate", ">=", today)
    .groupBy("users.id")
    .orderBy("users.id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return dues.map(({ id, fullName, dueDate }) => ({
    id: `${id}-${dueDate}`,
    instant: getMorning(addDays(dueDate, 1)),
    description: `${fullName}: the day after the ${formatDay(dueDate, "en", today)} due date`,
  }));
}

async function loadMaturityTargets(db: Database): Promise<JumpTarget[]> {
  const deposits = await db
    .selectFrom("timeDeposits")
    .innerJoin("users", "users.id", "timeDeposits.userId")
    .select(["timeDeposits.id", "fullName", "maturesAt"])
    .where("status", "=", "active")
    .orderBy("timeDeposits.id", "desc")
    .limit(MAX_ROW_COUNT)
    .$narrowType<{ maturesAt: NotNull }>()
    .execute();
  return deposits.map(({ id, fullName, maturesAt }) => ({
    id,
    instant: getMorning(maturesAt),
    description: `${fullName}: the time deposit matures`,
  }));
}

async function loadRaffleTargets(db: Database): Promise<JumpTarget[]> {
  const raffles = await db
    .selectFrom("raffles")
    .select(["id", "drawAt"])
    .where("status", "=", "open")
    .limit(MAX_ROW_COUNT)
    .execute();
  return raffles.map(({ id, drawAt }) => ({ id, instant: drawAt, description: "The raffle's draw" }));
}

function getMorning(day: Day): Date {
  return new Date(getStartOfDay(day).getTime() + MORNING_MS);
}
