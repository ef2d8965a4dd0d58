import type { Database } from "@lending/server/db/database.ts";
import { DEMO_CUSTOMERS } from "../../demo/customers.ts";
import { formatLocalPhone } from "../format.ts";
import { MAX_ROW_COUNT, type Panel, type Row } from "../panel.ts";

const DEMO_ROWS: Row[] = DEMO_CUSTOMERS.map(({ phone, profile, description }, index) => ({
  id: `demo-customer-${index}`,
  title: profile.fullName,
  details: [description],
  copyableText: phone,
}));

export async function loadCustomersPanel(db: Database): Promise<Panel> {
  const users = await db
    .selectFrom("users")
    .select(["id", "phone", "fullName"])
    .where("deletedAt", "is", null)
    .orderBy("id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  const otherRows = users
    .filter((user) => !DEMO_CUSTOMERS.some(({ phone }) => phone === formatLocalPhone(user.phone)))
    .map(({ id, phone, fullName }) => ({
      id: `customer-${id}`,
      title: fullName ?? "No profile yet",
      copyableText: formatLocalPhone(phone),
    }));
  return {
    id: "customers",
    title: "Customers",
    description: "Sign in with one of these numbers, or with any other Philippine mobile number.",
    lists: [
      { title: "Demo, as first seeded", rows: DEMO_ROWS },
      { title: "Added since", emptyText: "No one yet.", rows: otherRows },
    ],
  };
}
