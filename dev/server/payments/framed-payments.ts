// The browser app opens the payment pages in an iframe, where a phone uses its in-app browser.
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

const RETURN_PAGE_PATH = "/dev/payment-return";
const FRAMED_PATHS = ["/pay/", "/dev/payments/", RETURN_PAGE_PATH];

const RETURN_PAGE = `<!doctype html>
<title>Returning to the app</title>
<script>
  parent.postMessage({ repaymentId: new URLSearchParams(location.search).get("repaymentId") }, "*");
</script>`;

/** Lets local pages frame the payment pages, and there replaces `appReturnUrl`, which a browser cannot open. */
export function allowFramedPayments(http: FastifyInstance, appReturnUrl: string): void {
  http.addHook("onSend", (request, reply, payload, done) => {
    if (!isFramedPayment(request) || typeof payload !== "string") return done(null, payload);
    allowLocalFraming(reply);
    // Helmet's "?1" gives the frame its own process, where under Playwright a redirect sometimes leaves it blank.
    reply.header("origin-agent-cluster", "?0");
    done(null, payload.replaceAll(appReturnUrl, RETURN_PAGE_PATH));
  });

  http.get(RETURN_PAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply
      .header("content-security-policy", "script-src 'unsafe-inline'; frame-ancestors 'self'")
      .type("text/html; charset=utf-8")
      .send(RETURN_PAGE),
  );
}

function isFramedPayment({ headers, url }: FastifyRequest): boolean {
  return headers["sec-fetch-dest"] === "iframe" && FRAMED_PATHS.some((path) => url.startsWith(path));
}

/** Browsers ignore X-Frame-Options when the policy has `frame-ancestors`. */
function allowLocalFraming(reply: FastifyReply): void {
  const policy = String(reply.getHeader("content-security-policy"));
  reply.header(
    "content-security-policy",
    policy.replace(/frame-ancestors [^;]*/, "frame-ancestors http://localhost:* http://127.0.0.1:*"),
  );
}
