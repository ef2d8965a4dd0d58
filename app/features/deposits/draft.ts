import type { DraftDefinition } from "../../runtime/draft.ts";

interface DepositFormValues {
  principalText: string;
  termMonths: number | null;
}

export const DEPOSIT_DRAFT: DraftDefinition<DepositFormValues> = {
  name: "deposit",
  emptyValues: { principalText: "", termMonths: null },
};
