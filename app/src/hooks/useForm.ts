import {
  describeFieldErrors,
  type FieldErrors,
} from "@chalkline/common/translations/describeError";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useAction } from "./useAction";

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** The schema with which the server checks the same input. */
  schema: z.ZodType<Output>;
  onSubmit: (output: Output) => Promise<void>;
}

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  /** Returns the `value`, `onChange` and `error` props of a field component. */
  getFieldProps: <Name extends keyof Values & string>(
    name: Name,
  ) => FieldProps<Values[Name]>;
  isDirty: boolean;
  submit: () => void;
  isSubmitting: boolean;
  errorMessage: string | null;
}

/** Field errors appear after the first submit, and clear as the user corrects them. */
export const useForm = <Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> => {
  const { t } = useTranslation();
  const [pristineValues] = useState(initialValues);
  const [values, replaceValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const fieldErrors: FieldErrors = showsErrors
    ? describeFieldErrors(schema.safeParse(values).error, t)
    : {};

  const submission = useAction(async () => {
    const result = schema.safeParse(values);
    setShowsErrors(!result.success);
    if (result.success) await onSubmit(result.data);
  });

  const setValues = (changes: Partial<Values>): void => {
    replaceValues((current) => ({ ...current, ...changes }));
  };

  return {
    values,
    setValues,
    getFieldProps: (name) => ({
      value: values[name],
      onChange: (value) => {
        replaceValues((current) => ({ ...current, [name]: value }));
      },
      error: fieldErrors[name],
    }),
    isDirty: !isEqual(values, pristineValues),
    submit: () => {
      submission.run();
    },
    isSubmitting: submission.isRunning,
    errorMessage: submission.errorMessage,
  };
};
