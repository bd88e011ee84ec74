import type { ServerContext } from "../context";
import { startInvitationWorker } from "./invitations";

export const startJobWorkers = async (
  context: ServerContext,
): Promise<void> => {
  await startInvitationWorker(context);
};
