import { isAnyOf } from "../../db/bulk.ts";
import type { DueJob, Feature } from "../../feature.ts";

/** Hands each of the operator's changes to the feature that handles its topic. */
export function createInboxJob(features: Feature[]): DueJob {
  const handlers = new Map(features.flatMap((feature) => Object.entries(feature.inboxHandlers ?? {})));
  return {
    table: "inbox",
    batchSize: 50,
    processRows: async (tx, rows) => {
      const messageIds = rows.map((row) => row.id);
      const messages = await tx.db
        .deleteFrom("inbox")
        .where(isAnyOf("id", messageIds))
        .returningAll()
        .execute();
      for (const { topic, subjectId, userId } of messages.toSorted((left, right) => left.seq - right.seq)) {
        const handleMessage = handlers.get(topic);
        if (!handleMessage) throw new Error(`No inbox handler for topic "${topic}"`);
        await handleMessage(tx, { id: subjectId, userId });
      }
    },
  };
}
