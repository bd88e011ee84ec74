import type { ReplicaState } from "@chalkline/common/client/replicaView";
import type { WebSession } from "@web/services/session";
import { createContext, use } from "react";
import { useStore } from "zustand";

export const SessionContext = createContext<WebSession | null>(null);

export const useSession = (): WebSession => {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession was called outside SessionGate");
  return session;
};

export const useReplica = <Value>(
  select: (state: ReplicaState) => Value,
): Value => useStore(useSession().client.store, select);
