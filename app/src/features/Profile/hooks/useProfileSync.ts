import { useRuntime } from "@app/context/RuntimeContext";
import { useSession } from "@app/context/SessionContext";
import { watchProfile } from "@chalkline/common/client/watchProfile";
import isEqual from "fast-deep-equal";
import { useEffect } from "react";

/** Keeps the stored user current when another device changes it. */
export const useProfileSync = (): void => {
  const { user } = useRuntime();
  const { api, client } = useSession();

  useEffect(
    () =>
      watchProfile(api, client, async (fetchedUser) => {
        if (!isEqual(fetchedUser, user.store.getState()))
          await user.set(fetchedUser);
      }),
    [api, client, user],
  );
};
