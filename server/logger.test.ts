import { DatabaseError } from "pg";
import { expect, test } from "vitest";
import { serializeError } from "./logger.ts";

test("a logged error omits its message, its properties and its cause's message", () => {
  const cause = new Error("Rejected +639171234567\n    at +639171234567");
  const error = Object.assign(new Error("No route to +639171234567", { cause }), { phone: "+639171234567" });
  expect(JSON.stringify(serializeError(error))).not.toContain("9171234567");
});

test("a logged error says where it was thrown", () => {
  expect(serializeError(new RangeError("Out of range"))).toMatchObject({
    type: "RangeError",
    stack: expect.arrayContaining([expect.stringContaining("logger.test.ts")]),
  });
});

test("a logged database error names its SQLSTATE and constraint", () => {
  const fields = { code: "23505", table: "users", constraint: "users_phone" };
  const error = Object.assign(new DatabaseError("duplicate key", 0, "error"), fields);
  expect(serializeError(error)).toMatchObject(fields);
});
