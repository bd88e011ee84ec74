import type { AppSession } from "@app/app/session";
import type { User } from "@chalkline/common/schemas/account";
import { createContext, use } from "react";

interface SignedInState {
  session: AppSession;
  user: User;
}

export const SessionContext = createContext<SignedInState | null>(null);

const useSignedInState = (): SignedInState => {
  const state = use(SessionContext);
  if (!state)
    throw new Error("A session hook was called outside SessionContext");
  return state;
};

export const useSession = (): AppSession => useSignedInState().session;

export const useUser = (): User => useSignedInState().user;

/**
 * Returns a hook for a feature's store or service. It is created on first use,
 * once per session, so that no state passes from one account to the next.
 */
export const createSessionHook = <Value>(
  createValue: (session: AppSession) => Value,
): (() => Value) => {
  const valuesBySession = new WeakMap<AppSession, Value>();
  const getValue = (session: AppSession): Value => {
    const value = valuesBySession.get(session) ?? createValue(session);
    valuesBySession.set(session, value);
    return value;
  };
  return function useSessionValue() {
    return getValue(useSession());
  };
};
