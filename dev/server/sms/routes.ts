import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { DevDatabase } from "../dev-database.ts";

const MAX_MESSAGE_COUNT = 50;

export function addSmsRoutes(http: FastifyInstance, db: DevDatabase): void {
  const schema = { hide: true, querystring: z.object({ phone: z.string().optional() }) };
  http.withTypeProvider<ZodTypeProvider>().get("/dev/sms", { schema }, async ({ query: { phone } }) => {
    let query = db
      .selectFrom("dev.sms")
      .select(["phone", "text"])
      .orderBy("id", "desc")
      .limit(MAX_MESSAGE_COUNT);
    if (phone) query = query.where("phone", "=", `+63${phone.replace(/\D/g, "").slice(-10)}`);
    return { items: await query.execute(), nextCursor: null };
  });
}
