import type { Form } from "@app/hooks/useForm";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { Notice } from "./Notice";

interface SubmitButtonProps {
  label: string;
  form: Pick<Form<object>, "submit" | "isSubmitting" | "errorMessage">;
  isDisabled?: boolean;
}

/** A form's main button, under the reason why its last submit failed. */
export const SubmitButton = ({
  label,
  form,
  isDisabled,
}: SubmitButtonProps): ReactNode => (
  <>
    <Notice tone="error" message={form.errorMessage} />
    <Button
      label={label}
      isLoading={form.isSubmitting}
      isDisabled={isDisabled}
      onPress={form.submit}
    />
  </>
);
