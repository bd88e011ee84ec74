import { showToast } from "@app/components/Toast";
import { describeError } from "@chalkline/common/translations/describeError";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

export interface Action<Args extends unknown[] = []> {
  /** Does nothing while an earlier call is running, so a double tap acts once. */
  run: (...args: Args) => void;
  isRunning: boolean;
  /** The last failure in the user's words; `null` again on the next run. */
  errorMessage: string | null;
}

/**
 * Tracks an asynchronous user action. Show `errorMessage` beside the form, or
 * pass `"toast"` for an action that has none.
 */
export const useAction = <Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  errorDisplay: "inline" | "toast" = "inline",
): Action<Args> => {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const run = (...args: Args): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    perform(...args)
      .catch((error: unknown) => {
        if (errorDisplay === "toast")
          showToast(describeError(error, t), "error");
        else setErrorMessage(describeError(error, t));
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  };

  return { run, isRunning, errorMessage };
};
