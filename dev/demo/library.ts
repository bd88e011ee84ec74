import { getItemValues } from "@chalkline/common/library/itemForm";
import type { Records } from "@chalkline/common/schemas/records/collections";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import sharp from "sharp";
import { requireSuccess } from "../testing/http";
import { createLibraryItem, uploadAttachment } from "../testing/library";
import type { TestUser } from "../testing/serverControl";
import { DEMO_DOCUMENTS } from "./libraryItems";

const COLUMN_SECTION_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
  <rect width="800" height="800" fill="white"/>
  <rect x="150" y="120" width="500" height="500" fill="#E2E8F0" stroke="#0F172A" stroke-width="4"/>
  <rect x="205" y="175" width="390" height="390" rx="24" fill="none" stroke="#1D4ED8" stroke-width="10"/>
  <path d="M230 200h0M570 200h0M230 540h0M570 540h0" stroke="#0F172A" stroke-width="40" stroke-linecap="round"/>
  <text x="400" y="700" font-family="sans-serif" font-size="32" text-anchor="middle">Column 500 x 500, 50 mm cover to links</text>
</svg>`;

/** Fills a project's library with standards, references and the starter templates; returns them all. */
export const seedDemoLibrary = async (
  manager: TestUser,
  projectId: string,
): Promise<LibraryItem[]> => {
  const documents = await Promise.all(
    DEMO_DOCUMENTS.map(async ({ templateTitles, ...fields }) => ({
      templateTitles,
      item: await createLibraryItem(manager, projectId, fields),
    })),
  );
  const drawing = await createLibraryItem(manager, projectId, {
    kind: "reference",
    code: "HV-SK-12",
    title: "Cover and spacers in columns",
    body: "The site is exposed to sea air, so columns have 50 mm of cover to the links. Fix spacers on all four faces, at most one metre apart.",
    stageTags: ["Structure", "Columns"],
    fileUrl: await uploadAttachment(manager, projectId, {
      bytes: await sharp(Buffer.from(COLUMN_SECTION_SVG)).png().toBuffer(),
      fileName: "HV-SK-12 Column section.png",
      mimeType: "image/png",
    }),
  });

  const { libraryItems: starterTemplates = [] } = await requireSuccess<Records>(
    manager.http.post(
      `/projects/${projectId}/library-items/starter-templates`,
      { language: "en" },
    ),
  );
  const templates = await Promise.all(
    starterTemplates.map((template) =>
      createLibraryItem(manager, projectId, {
        ...getItemValues(template),
        id: template.id,
        standardIds: documents
          .filter(({ templateTitles }) =>
            templateTitles.includes(template.title),
          )
          .map(({ item }) => item.id),
      }),
    ),
  );
  return [...documents.map(({ item }) => item), drawing, ...templates];
};
