import { instantSchema } from "@lending/core/api/schemas.ts";
import type { Server } from "@lending/server/build-server.ts";
import { createFieldError } from "@lending/server/refusal-error.ts";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { MovableClock } from "./movable-clock.ts";

export function addClockRoutes({ http, scheduler }: Server, clock: MovableClock): void {
  const router = http.withTypeProvider<ZodTypeProvider>();

  router.get("/dev/clock", { schema: { hide: true } }, () => ({ now: clock.now() }));

  router.post(
    "/dev/clock",
    { schema: { hide: true, body: z.object({ now: instantSchema }) } },
    async ({ body }) => {
      const instant = new Date(body.now);
      if (instant < clock.now()) {
        throw createFieldError(
          "now",
          `The clock only moves forward. Expected an instant after ${clock.now().toISOString()}`,
        );
      }
      // Operator changes still in the inbox were made before the move, and must be dated before it.
      await scheduler.runDueWork();
      await clock.setTime(instant);
      await scheduler.runDueWork();
      return { now: clock.now() };
    },
  );
}
