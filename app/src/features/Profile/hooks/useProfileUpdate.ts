import { useRuntime } from "@app/context/RuntimeContext";
import { useSession } from "@app/context/SessionContext";
import { updateProfile } from "@chalkline/common/client/account";
import type { ProfileRequest } from "@chalkline/common/schemas/account";

/** Returns a function that saves profile changes on the server, and then on the phone. */
export const useProfileUpdate = (): ((
  changes: ProfileRequest,
) => Promise<void>) => {
  const { user } = useRuntime();
  const { api } = useSession();
  return async (changes) => user.set(await updateProfile(api, changes));
};
