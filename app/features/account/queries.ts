import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { cacheUser } from "../../api/use-me.ts";
import { useDevice, useSession } from "../../runtime/contexts.ts";

/** `unknown` means that the block remains and the phone gave no position. */
type LocationOutcome = "inPhilippines" | "abroad" | "unknown";

export function useCheckLocation(): UseMutationResult<LocationOutcome, Error, void> {
  const { getCoarseLocation } = useDevice();
  const { client, queryClient } = useSession();

  async function checkLocation(): Promise<LocationOutcome> {
    const location = await getCoarseLocation();
    const user = await client.sendRequest("POST /auth/check-location", { body: { location } });
    cacheUser(queryClient, user);
    if (!user.isLocationBlocked) return "inPhilippines";
    return location ? "abroad" : "unknown";
  }

  return useMutation({ mutationFn: checkLocation });
}

export function useSignOutOthers(): ApiMutation<"POST /auth/sign-out-others"> {
  return useApiMutation("POST /auth/sign-out-others", { invalidates: ["credit-line"] });
}

/** `onDeleted` runs even if the screen has unmounted: the socket can end the session before the response arrives. */
export function useDeleteAccount(onDeleted: () => Promise<void>): UseMutationResult<unknown, Error, void> {
  const { client } = useSession();
  return useMutation({ mutationFn: () => client.sendRequest("DELETE /me", {}), onSuccess: onDeleted });
}
