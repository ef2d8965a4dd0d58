import { availableParallelism } from "node:os";

/** A worker's servers can open over 20 connections, and PostgreSQL allows 100 by default. */
export const WORKER_COUNT = Math.min(availableParallelism(), 4);
