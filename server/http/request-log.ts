import { type FastifyReply, type FastifyRequest, LogController } from "fastify";

/** The route's pattern, such as "/loans/:id". The URL itself can hold search text or a document link's token. */
export function getRoutePattern(request: FastifyRequest): string {
  return request.routeOptions.url ?? "unmatched";
}

/** Replaces Fastify's two lines for each request, which hold the URL and the client's address, with one. */
export class RequestLogController extends LogController {
  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: getRoutePattern(request),
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) reply.log.error({ ...fields, err: error }, "Response failed");
    else reply.log.info(fields, "Request completed");
  }
}
