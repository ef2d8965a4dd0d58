import { expect, test } from "vitest";
import { signIn } from "../support/customers.ts";
import { createTestWorld } from "../support/test-world.ts";

test("an unknown path is a 404 problem", async () => {
  const world = await createTestWorld();
  const response = await world.api.send("GET", "/unknown");
  expect(response.headers.get("content-type")).toContain("application/problem+json");
  expect(response.body).toMatchObject({ status: 404, code: "not_found" });
});

test("a validation problem names the field", async () => {
  const world = await createTestWorld();
  const response = await world.api.send("GET", "/pay/not-an-id");
  expect(response.body).toMatchObject({ status: 400, code: "invalid_request", errors: [{ field: "id" }] });
});

test.each([
  ["POST", "/auth/sign-out-others", "application/json"],
  ["POST", "/auth/sign-out-others", "application/x-www-form-urlencoded"],
  ["DELETE", "/me", "application/json"],
])("%s %s accepts no body with the content type %s", async (method, path, contentType) => {
  const { api } = await signIn(await createTestWorld());
  expect((await api.send(method, path, undefined, { "content-type": contentType })).status).toBe(204);
});

test("a reply carries the server's time", async () => {
  const world = await createTestWorld({ startAt: "2030-06-01 08:00" });
  const response = await world.api.send("GET", "/openapi.json");
  expect(response.headers.get("x-server-time")).toMatch(/^2030-06-01T00:0/);
});

test("the OpenAPI document is generated from the routes' schemas", async () => {
  const world = await createTestWorld();
  const { post } = (await world.api.get("/openapi.json")).paths["/repayments"];
  expect(post.requestBody.content["application/json"].schema.required).toEqual([
    "targetType",
    "targetId",
    "amount",
  ]);
});

test("the browser app can read a 401", async () => {
  const world = await createTestWorld();
  const response = await world.api.send("POST", "/repayments", {}, { origin: "http://localhost:8081" });
  expect(response.status).toBe(401);
  expect(response.headers.get("access-control-allow-origin")).toBe("http://localhost:8081");
});

test("only a large response is compressed", async () => {
  const { api } = await createTestWorld();
  expect((await api.send("GET", "/openapi.json")).headers.get("content-encoding")).toBe("gzip");
  expect((await api.send("GET", "/health")).headers.get("content-encoding")).toBeNull();
});

test("a JSON response forbids content sniffing and plain HTTP", async () => {
  const world = await createTestWorld();
  const { headers } = await world.api.send("GET", "/home");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
  expect(headers.get("strict-transport-security")).toContain("max-age=");
});
