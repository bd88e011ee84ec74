import type { TFunction } from "i18next";
import type { Citation } from "../schemas/records/library";

const KILOBYTE = 1024;

/** Returns "EN 1992-1-1:2004" or "QP-07 (Rev. C)"; empty without a code or edition. */
export const formatCode = ({
  code,
  edition,
}: Pick<Citation, "code" | "edition">): string => {
  if (!code || !edition) return code ?? edition ?? "";
  return /^\d{4}/.test(edition) ? `${code}:${edition}` : `${code} (${edition})`;
};

/** Returns "§ 4.4.1" for a number, and a clause such as "Table 4" as typed. */
const formatClause = (clause: string): string =>
  /^\d/.test(clause) ? `§ ${clause}` : clause;

/** Returns "EN 1992-1-1:2004 Design of concrete structures, § 4.4.1", for an item or a link. */
export const formatCitation = ({
  title,
  code,
  edition,
  clause,
}: Omit<Citation, "kind"> & { clause?: string | null }): string => {
  const titleWithEdition = edition ? `${title} (${edition})` : title;
  const name = code
    ? `${formatCode({ code, edition })} ${title}`
    : titleWithEdition;
  return clause ? `${name}, ${formatClause(clause)}` : name;
};

export const formatFileSize = (byteCount: number, t: TFunction): string => {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < KILOBYTE
    ? t("library.file.kilobytes", { size: kilobytes })
    : t("library.file.megabytes", {
        size: Math.round((kilobytes / KILOBYTE) * 10) / 10,
      });
};
