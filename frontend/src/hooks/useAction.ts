import { describeError } from "@chalkline/common/translations/describeError";
import { useState } from "react";
import { useTranslation } from "react-i18next";

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  /** Disable the button while this is true. */
  isRunning: boolean;
  errorMessage: string | null;
}

/** Tracks an asynchronous user action, and puts its failure in the user's words. */
export const useAction = <Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> => {
  const { t } = useTranslation();
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({
    isRunning: false,
  });

  return {
    isRunning: state.isRunning,
    errorMessage: "error" in state ? describeError(state.error, t) : null,
    run: (...args) => {
      if (state.isRunning) return;
      setState({ isRunning: true });
      perform(...args).then(
        () => {
          setState({ isRunning: false });
        },
        (error: unknown) => {
          setState({ isRunning: false, error });
        },
      );
    },
  };
};
