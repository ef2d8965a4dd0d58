import type { PhotoKind } from "@lending/core/api/kyc.ts";
import { HOUR_MS } from "@lending/core/day.ts";
import {
  type MutationStatus,
  type QueryClient,
  useIsMutating,
  useMutation,
  useMutationState,
} from "@tanstack/react-query";
import { isTransientError } from "../../api/errors.ts";
import type { Photo } from "../../device.ts";
import { useSession } from "../../runtime/contexts.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { UPLOADED_PHOTOS_DRAFT } from "./profile-values.ts";

// Uploads live in the mutation cache, so they continue while the customer moves on to the next step.

const UPLOAD_KEY = "kyc-photo";
const MAX_RETRY_COUNT = 4;

interface PhotoUpload {
  photo: Photo;
  status: MutationStatus;
  error: Error | null;
}

export function useUploadPhoto(kind: PhotoKind): (photo: Photo) => void {
  const { client } = useSession();
  const { updateDraft } = useDraft(UPLOADED_PHOTOS_DRAFT);
  const { mutate } = useMutation({
    mutationKey: [UPLOAD_KEY, kind],
    mutationFn: ({ jpeg }: Photo) => client.sendRequest(`PUT /kyc/photos/${kind}`, { body: jpeg }),
    // One at a time: a retake must arrive after the photo that it replaces.
    scope: { id: UPLOAD_KEY },
    // Unlike a payment, an upload is safe to resume unasked when the connection returns.
    networkMode: "online",
    retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
    gcTime: HOUR_MS,
    onMutate: () => updateDraft({ [kind]: false }),
    onSettled: (_response, error) => updateDraft({ [kind]: error === null }),
  });
  return mutate;
}

/** The newest upload of `kind` since the app started. */
export function useLatestUpload(kind: PhotoKind): PhotoUpload | undefined {
  return useMutationState({
    filters: { mutationKey: [UPLOAD_KEY, kind] },
    select: ({ state }) => ({ photo: state.variables as Photo, status: state.status, error: state.error }),
  }).at(-1);
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: [UPLOAD_KEY] }) > 0;
}

/** Releases the photos from memory. */
export function discardUploads(queryClient: QueryClient): void {
  const mutationCache = queryClient.getMutationCache();
  for (const upload of mutationCache.findAll({ mutationKey: [UPLOAD_KEY] })) mutationCache.remove(upload);
}
