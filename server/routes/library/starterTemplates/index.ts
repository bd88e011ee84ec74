import { randomUUID } from "node:crypto";
import type { Language } from "@chalkline/common/schemas/account";
import type { Records } from "@chalkline/common/schemas/records/collections";
import { listRecords } from "../../../database/readRecords";
import { buildItem, type LibraryWriter } from "../saveItem";
import { ENGLISH_TEMPLATES } from "./en";
import { SPANISH_TEMPLATES } from "./es";

const TEMPLATES_BY_LANGUAGE = { en: ENGLISH_TEMPLATES, es: SPANISH_TEMPLATES };

/** Skips the titles that the library already has, so a repeated request adds nothing. */
export const addStarterTemplates = async (
  writer: LibraryWriter,
  language: Language,
): Promise<Records> => {
  const { transaction, project } = writer;
  const storedItems = await listRecords(
    transaction,
    "libraryItems",
    project.id,
    project.organizationId,
  );
  const storedTitles = new Set(storedItems.map(({ title }) => title));
  const libraryItems = await Promise.all(
    TEMPLATES_BY_LANGUAGE[language]
      .filter(({ title }) => !storedTitles.has(title))
      .map((template) =>
        buildItem(writer, randomUUID(), {
          ...template,
          kind: "template",
          scope: "project",
        }),
      ),
  );
  return writer.storeRecords({ libraryItems });
};
