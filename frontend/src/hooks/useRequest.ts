import { describeError } from "@chalkline/common/translations/describeError";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

interface RequestState<Value> {
  /** `undefined` while loading, and after a failure. */
  value: Value | undefined;
  errorMessage: string | null;
  retry: () => void;
}

/** Runs `load` on mount and whenever it changes, so memoize it. */
export const useRequest = <Value>(
  load: () => Promise<Value>,
): RequestState<Value> => {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<{
    load: typeof load;
    value?: Value;
    error?: unknown;
  } | null>(null);
  const isSettled = outcome?.load === load;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    void load()
      .then(
        (value) => ({ value }),
        (error: unknown) => ({ error }),
      )
      .then((result) => {
        if (isCurrent) setOutcome({ load, ...result });
      });
    return () => {
      isCurrent = false;
    };
  }, [load, isSettled]);

  return {
    value: isSettled ? outcome.value : undefined,
    errorMessage:
      isSettled && "error" in outcome ? describeError(outcome.error, t) : null,
    retry: () => {
      setOutcome(null);
    },
  };
};
