import type { SignInRequest } from "@lending/core/api/auth.ts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { findRefusal, NetworkError } from "../../api/errors.ts";
import { getInstantAfter } from "../../runtime/clock.ts";
import { useRuntime } from "../../runtime/contexts.ts";
import { getUnsavedLanguage } from "../../runtime/preferences.ts";

const MAX_RETRY_COUNT = 3;

/** An unreachable server is tried again after 1, 2 and 4 seconds. */
const RETRY_OPTIONS = {
  networkMode: "always",
  retry: (failureCount: number, error: Error) =>
    error instanceof NetworkError && failureCount < MAX_RETRY_COUNT,
} as const;

export interface SentOtp {
  phone: string;
  /** The instant from which another code may be requested. */
  resendAt: string;
}

export function useRequestOtp(): UseMutationResult<SentOtp, Error, string> {
  const { transport, preferences, clock, handleRequestError } = useRuntime();

  async function requestOtp(phone: string): Promise<SentOtp> {
    try {
      const body = { phone, language: getUnsavedLanguage(preferences.getState()) };
      const { resendAfterSeconds } = await transport("POST /auth/request-otp", { body });
      return { phone, resendAt: getInstantAfter(clock, resendAfterSeconds) };
    } catch (error) {
      // A code was sent a moment ago, perhaps by an attempt whose response was lost, and it still works.
      const refusal = findRefusal(error, "otp_resend_too_soon");
      if (!refusal) throw error;
      return { phone, resendAt: getInstantAfter(clock, refusal.retryAfterSeconds) };
    }
  }

  return useMutation({ ...RETRY_OPTIONS, mutationFn: requestOtp, onError: handleRequestError });
}

export function useVerifyOtp(): UseMutationResult<void, Error, SignInRequest> {
  const { transport, preferences, sessions, handleRequestError } = useRuntime();

  async function verifyOtp(request: SignInRequest): Promise<void> {
    const body = { ...request, language: getUnsavedLanguage(preferences.getState()) };
    const result = await transport("POST /auth/verify-otp", { body });
    preferences.setState({ language: result.user.language, isLanguageUnsaved: false });
    await sessions.signIn(result);
  }

  return useMutation({ ...RETRY_OPTIONS, mutationFn: verifyOtp, onError: handleRequestError });
}
