import { useId, type ReactNode } from "react";

interface ControlProps {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
}

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Renders the input, select or textarea with these props. */
  children: (props: ControlProps) => ReactNode;
}

export const Field = ({
  label,
  error,
  hint,
  children: renderControl,
}: FieldProps): ReactNode => {
  const id = useId();
  const description = error ?? hint;
  const descriptionId = description && `${id}-description`;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {renderControl({
        id,
        "aria-invalid": error !== undefined,
        "aria-describedby": descriptionId,
      })}
      {description && (
        <p id={descriptionId} className={error ? "error-text" : "muted"}>
          {description}
        </p>
      )}
    </div>
  );
};
