// With an empty cache, compiling the app blocks the process for long enough to time out a running server.
import { createPhone } from "../fakes/phone.ts";
import { loadApp } from "./load-app.ts";

loadApp(createPhone(), { apiUrl: "https://api.example", initialUrl: null, signal: AbortSignal.abort() });
