import type { AppProcess, Phone } from "./phone.ts";

const RAYGUN_URL = "https://api.raygun.com/";

/** The native half of Expo's `fetch`. It records requests to Raygun, and reaches no host but `apiUrl`. */
export function createFetchModule(phone: Phone, { apiUrl, signal }: AppProcess) {
  async function sendRequest(url: string, { method, headers }: RequestInit, body: Uint8Array | null) {
    if (url.startsWith(RAYGUN_URL)) {
      phone.crashReports.push(Buffer.from(body!).toString());
      return { status: 202, headers: [], body: Buffer.alloc(0) };
    }
    if (!phone.isConnected || !url.startsWith(`${apiUrl}/`)) throw new Error(`Unable to connect to ${url}`);
    const response = await host.fetch(url, { method, headers, body, signal });
    return {
      status: response.status,
      headers: [...response.headers],
      body: Buffer.from(await response.arrayBuffer()),
    };
  }

  class NativeResponse extends globalThis.expo.SharedObject {
    result?: Awaited<ReturnType<typeof sendRequest>>;

    get status() {
      return this.result!.status;
    }
    get _rawHeaders() {
      return this.result!.headers;
    }
    async text() {
      return this.result!.body.toString();
    }
    async arrayBuffer() {
      return new Uint8Array(this.result!.body).buffer;
    }
  }

  class NativeRequest {
    response: NativeResponse;

    constructor(response: NativeResponse) {
      this.response = response;
    }
    async start(url: string, init: RequestInit, body: Uint8Array | null) {
      try {
        this.response.result = await sendRequest(url, init, body);
      } finally {
        // A killed process handles neither a response nor an error.
        if (signal.aborted) await new Promise(() => {});
      }
    }
    cancel() {}
  }

  return { NativeRequest, NativeResponse };
}
