import type { AppRuntime } from "@app/app/runtime";
import { getPendingDirectory } from "@app/storage/paths";
import { createApi } from "@chalkline/common/client/api";
import { requestDeletion } from "@chalkline/common/client/deletion";
import type { DeletionInput } from "@chalkline/common/schemas/deletion";

/** Requests the deletion, signs out, and deletes what a sign-out keeps: the outbox and drafts. */
export const deleteAccount = async (
  runtime: AppRuntime,
  input: DeletionInput,
): Promise<void> => {
  const { apiUrl, tokenStore, uploadFile, storage, files } = runtime.device;
  // Not the session's API: the request revokes the token, and a 401 would abort the reply.
  const api = createApi({
    baseUrl: apiUrl,
    token: (await tokenStore.getToken()) ?? undefined,
    uploadFile,
  });
  const { userId } = await requestDeletion(api, input);

  await runtime.signOut();
  runtime.store.setState({ isSessionExpired: false });
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.includes(userId)));
  await files.deleteDirectory(getPendingDirectory(userId));
};
