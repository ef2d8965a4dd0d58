import { finished } from "node:stream";
import { MAX_PHOTO_BYTES } from "@lending/core/profile.ts";
import type { FastifyInstance } from "fastify";
import { getPrincipalId } from "../../http/authentication.ts";
import { createBusyError } from "../../refusal-error.ts";

interface Upload {
  userId: string | null;
  byteCount: number;
}

/** Two photos, each of which may have left a dead connection behind. */
const MAX_UPLOADS_PER_CUSTOMER = 4;
const MAX_TOTAL_BYTES = 64 * 1024 * 1024;

/** Bounds the memory that this server's concurrent uploads hold. An upload is refused before its body is read. */
export function addUploadLimits(scope: FastifyInstance): void {
  const activeUploads = new Set<Upload>();
  scope.addHook("preParsing", async ({ principal, headers }, reply) => {
    const byteCount = Math.min(Number(headers["content-length"] ?? MAX_PHOTO_BYTES), MAX_PHOTO_BYTES);
    const upload = { userId: principal && getPrincipalId(principal), byteCount };
    if (!hasCapacity([...activeUploads], upload)) throw createBusyError();
    activeUploads.add(upload);
    finished(reply.raw, () => activeUploads.delete(upload));
  });
}

function hasCapacity(activeUploads: Upload[], upload: Upload): boolean {
  const customerUploadCount = activeUploads.filter(({ userId }) => userId === upload.userId).length;
  const totalBytes = activeUploads.reduce((total, { byteCount }) => total + byteCount, upload.byteCount);
  return customerUploadCount < MAX_UPLOADS_PER_CUSTOMER && totalBytes <= MAX_TOTAL_BYTES;
}
