import type { AppRuntime } from "@app/app/runtime";
import {
  requestSignInCode,
  setPassword,
} from "@chalkline/common/client/account";
import { RefusalError } from "@chalkline/common/client/errors";
import type { User } from "@chalkline/common/schemas/account";

/**
 * Sets the password with the runtime's current token. When that token is too
 * old for it, sends a sign-in code instead.
 */
export const savePassword = async (
  runtime: AppRuntime,
  user: User,
  password: string,
): Promise<"saved" | "codeSent"> => {
  const { session } = runtime.store.getState();
  if (!session) throw new Error("savePassword was called without a session");
  try {
    await setPassword(session.api, password);
  } catch (error) {
    if (!(
      error instanceof RefusalError && error.code === "fresh_sign_in_required"
    ))
      throw error;
    await requestSignInCode(runtime.anonymousApi, {
      email: user.email,
      language: user.language,
    });
    return "codeSent";
  }
  await runtime.user.set({ ...user, hasPassword: true });
  return "saved";
};
