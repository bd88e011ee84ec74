import { updateProfile } from "@chalkline/common/client/account";
import {
  LANGUAGES,
  profileRequestSchema,
  type ProfileRequest,
} from "@chalkline/common/schemas/account";
import { describeFieldErrors } from "@chalkline/common/translations/describeError";
import { Field } from "@web/components/Field";
import { Notice } from "@web/components/Notice";
import { useSession } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { setSessionUser } from "@web/services/session";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const ProfileForm = (): ReactNode => {
  const { t } = useTranslation();
  const { user, api } = useSession();
  const [edits, setEdits] = useState<{
    displayName?: string;
    language?: string;
  }>({});
  const [hasSaved, setHasSaved] = useState(false);
  const result = profileRequestSchema.safeParse(edits);
  const isDirty = Object.keys(edits).length > 0;

  const saving = useAction(async (changes: ProfileRequest) => {
    setSessionUser(await updateProfile(api, changes));
    setEdits({});
    setHasSaved(true);
  });

  return (
    <form
      className="card"
      onSubmit={(event) => {
        event.preventDefault();
        if (result.success) saving.run(result.data);
      }}
    >
      <h2>{t("common.tabs.profile")}</h2>
      <Field
        label={t("auth.name")}
        hint={t("auth.nameIntro")}
        error={describeFieldErrors(result.error, t).displayName}
      >
        {(props) => (
          <input
            {...props}
            autoComplete="name"
            value={edits.displayName ?? user.displayName ?? ""}
            onChange={({ target }) => {
              setEdits({ ...edits, displayName: target.value });
            }}
          />
        )}
      </Field>
      <Field label={t("profile.language")}>
        {(props) => (
          <select
            {...props}
            value={edits.language ?? user.language}
            onChange={({ target }) => {
              setEdits({ ...edits, language: target.value });
            }}
          >
            {LANGUAGES.map((code) => (
              <option key={code} value={code} lang={code}>
                {t(`profile.languages.${code}`)}
              </option>
            ))}
          </select>
        )}
      </Field>
      <Notice tone="error" message={saving.errorMessage} />
      <div className="row">
        <button
          className="button primary"
          disabled={!isDirty || saving.isRunning}
        >
          {t("common.save")}
        </button>
        <p role="status" className="muted">
          {hasSaved && !isDirty && t("profile.saved")}
        </p>
      </div>
    </form>
  );
};
