import { createStore } from "../../support/stores.ts";
import { assertRefusal, assertSuccess, createClient, sendOnceOnlyRequest } from "../client.ts";
import type { Store } from "../model/records.ts";
import type { Simulation } from "../simulation.ts";

export interface Sale {
  store: Store;
  confirmationId: string;
  refundable: number;
}

const STORE_COUNT = 5;

export async function openStores(simulation: Simulation) {
  for (let index = 0; index < STORE_COUNT; index++) {
    const { id, key } = await createStore({ db: simulation.db, url: "" }, { categories: ["motorcycle"] });
    simulation.stores.push({ id, client: createClient(simulation, () => key) });
  }
}

export function sendConfirmation(simulation: Simulation, store: Store, code: string, amount: number) {
  return sendOnceOnlyRequest(simulation, () =>
    store.client.send("POST", "/pos/confirmations", { code, amount }),
  );
}

/** Refunds `amount`, after checking that another store cannot, and that no more than the rest of the sale can be. */
export async function refundSale(simulation: Simulation, sale: Sale, amount: number) {
  const { store, confirmationId, refundable } = sale;
  const sendRefund = ({ client }: Store, refundAmount: number) =>
    client.send("POST", "/pos/refunds", { confirmationId, amount: refundAmount });
  const otherStore = simulation.stores.find((candidate) => candidate !== store)!;
  assertRefusal(await sendRefund(otherStore, amount), "not_found");
  assertRefusal(await sendRefund(store, refundable + 1), "over_refundable");

  const sendRequest = () => sendRefund(store, amount);
  const fitsTwice = 2 * amount <= refundable;
  assertSuccess(await (fitsTwice ? sendRequest() : sendOnceOnlyRequest(simulation, sendRequest)));
  sale.refundable -= amount;
}
