import {
  describeFieldErrors,
  type FieldErrors,
} from "@chalkline/common/translations/describeError";
import { Field } from "@web/components/Field";
import { Notice } from "@web/components/Notice";
import { useAction } from "@web/hooks/useAction";
import {
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

interface EntryFormProps<Values> extends PropsWithChildren {
  title: string;
  message: string;
  inputs: (ComponentProps<"input"> & { name: string; label: string })[];
  schema: z.ZodType<Values>;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<void>;
}

/** One step of signing in. Children are secondary buttons. */
export const EntryForm = <Values,>({
  title,
  message,
  inputs,
  schema,
  submitLabel,
  onSubmit,
  children,
}: EntryFormProps<Values>): ReactNode => {
  const { t } = useTranslation();
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const submission = useAction(onSubmit);

  return (
    <form
      noValidate
      className="column"
      onSubmit={(event) => {
        event.preventDefault();
        const result = schema.safeParse(
          Object.fromEntries(new FormData(event.currentTarget)),
        );
        setFieldErrors(describeFieldErrors(result.error, t));
        if (result.success) submission.run(result.data);
      }}
    >
      <div>
        <h1>{title}</h1>
        <p className="muted">{message}</p>
      </div>
      {inputs.map(({ label, ...inputProps }, index) => (
        <Field
          key={inputProps.name}
          label={label}
          error={fieldErrors[inputProps.name]}
        >
          {(props) => (
            <input autoFocus={index === 0} {...props} {...inputProps} />
          )}
        </Field>
      ))}
      <Notice tone="error" message={submission.errorMessage} />
      <button className="button primary" disabled={submission.isRunning}>
        {submitLabel}
      </button>
      {children}
    </form>
  );
};
