import type { z } from "zod";

export interface RouteSpec {
  summary: string;
  /** The bearer credential that the route requires: an access token, a store key, or none. */
  auth: "customer" | "store" | "none";
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body reaches the handler as bytes, whatever its content type. */
  rawBody?: { maxBytes: number };
  /** The route creates a resource: it accepts an Idempotency-Key header and answers 201. */
  isIdempotent?: true;
  /** A request takes much CPU, sends an SMS or leaves a row behind, so the route has an hourly limit of its own. */
  isCostly?: true;
  /** With neither `response` nor `responseType`, the route answers 204. */
  response?: z.ZodType;
  responseType?: "text/html" | "application/pdf";
}

export type RouteTable = Record<`${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`, RouteSpec>;
