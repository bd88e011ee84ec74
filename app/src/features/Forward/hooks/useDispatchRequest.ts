import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction, type Action } from "@app/hooks/useAction";
import { forwardResponseSchema } from "@chalkline/common/schemas/forward";

/** Posts to routes that change dispatches, and stores those that they return. */
export const useDispatchRequest = (paths: string[]): Action => {
  const { api, client } = useSession();
  const { project } = useProject();
  return useAction(async () => {
    for (const path of paths)
      await client.storeRecords(
        project.id,
        await api.request({
          method: "POST",
          path,
          schema: forwardResponseSchema,
        }),
      );
  }, "toast");
};
