import { randomBytes } from "node:crypto";
import { Client } from "pg";
import type { World } from "./world.ts";

/** Connects with a new login whose only role is lending_operator. Call `close` before the world closes. */
export async function connectOperator(world: World) {
  const login = `operator_${randomBytes(8).toString("hex")}`;
  const password = randomBytes(16).toString("hex");
  await world.runSql(`create role ${login} login password '${password}' in role lending_operator`);
  const databaseUrl = Object.assign(new URL(world.config.databaseUrl), { username: login, password }).href;
  const client = new Client(databaseUrl);
  await client.connect();
  return {
    login,
    databaseUrl,
    /** Returns the rows as psql shows them: snake_case keys, and numbers as text. */
    runSql: async (statement: string, parameters: unknown[] = []) =>
      (await client.query(statement, parameters)).rows,
    close: async () => {
      await client.end();
      await world.runSql(`drop role ${login}`);
    },
  };
}
