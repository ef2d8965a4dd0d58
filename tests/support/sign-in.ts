// Each function returns the response body, which for a refusal is the problem JSON.
import type { ApiClient } from "./api-client.ts";

interface Server {
  api: ApiClient;
}

export const PHONE = "+639171234567";

export async function sendOtpRequest({ api }: Server, phone = PHONE) {
  return (await api.send("POST", "/auth/request-otp", { phone })).body;
}

export async function submitOtp({ api }: Server, code: string, phone = PHONE) {
  return (await api.send("POST", "/auth/verify-otp", { phone, code })).body;
}

/** Newest first. */
export async function listSms({ api }: Server) {
  return (await api.get("/dev/sms")).items;
}
