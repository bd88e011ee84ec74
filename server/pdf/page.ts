import type {
  BlockDocument,
  DocumentHeader,
} from "@chalkline/common/documents/blocks";
import {
  COLUMN_GAP,
  CONTENT_WIDTH,
  FOOTER_HEIGHT,
  PAGE_MARGIN,
  TEXT_STYLES,
} from "@chalkline/common/documents/styles";
import { LIGHT_COLORS as colors } from "@chalkline/common/theme/colors";
import { getTranslator } from "@chalkline/common/translations/i18n";
import type { Column, Content, TDocumentDefinitions } from "pdfmake/interfaces";
import { renderBlocks } from "./blocks";
import type { ImagePaths } from "./photos";
import { renderText } from "./text";

// Added in pdfmake 0.3.16, which @types/pdfmake does not cover yet.
declare module "pdfmake/interfaces" {
  interface Style {
    lineHeightMode?: "fontHeight" | "css";
  }
}

const LOGO_WIDTH = 110;
const LOGO_HEIGHT = 36;
const REFERENCE_WIDTH = 160;
const PAGE_NUMBER_WIDTH = 90;

const renderHeader = (
  { logoUrl, projectName, projectCode, kind, reference, date }: DocumentHeader,
  imagePaths: ImagePaths,
): Content[] => {
  const logoPath = logoUrl && imagePaths[logoUrl];
  const logo: Column[] = logoPath
    ? [
        {
          width: "auto",
          stack: [{ image: logoPath, fit: [LOGO_WIDTH, LOGO_HEIGHT] }],
        },
      ]
    : [];
  const projectWidth =
    CONTENT_WIDTH - REFERENCE_WIDTH - LOGO_WIDTH - 2 * COLUMN_GAP;
  return [
    {
      columnGap: COLUMN_GAP,
      columns: [
        ...logo,
        {
          width: "*",
          stack: [
            renderText(
              [{ text: projectName }],
              TEXT_STYLES.heading3,
              projectWidth,
            ),
            renderText(
              [{ text: projectCode ?? "" }],
              TEXT_STYLES.caption,
              projectWidth,
            ),
          ],
        },
        {
          width: REFERENCE_WIDTH,
          alignment: "right",
          stack: [
            renderText(
              [{ text: kind }],
              { ...TEXT_STYLES.heading3, color: colors.accent },
              REFERENCE_WIDTH,
            ),
            renderText(
              [{ text: [reference, date].filter(Boolean).join(" · ") }],
              TEXT_STYLES.caption,
              REFERENCE_WIDTH,
            ),
          ],
        },
      ],
    },
    {
      canvas: [
        {
          type: "line",
          x1: 0,
          y1: 0,
          x2: CONTENT_WIDTH,
          y2: 0,
          lineWidth: 2,
          lineColor: colors.accent,
        },
      ],
      margin: [0, 10, 0, 16],
    },
  ];
};

const renderFooter = (
  { projectName, kind, reference }: DocumentHeader,
  pageLabel: string,
): Content => {
  const width = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const text = [projectName, kind, reference].filter(Boolean).join(" · ");
  return {
    margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
    columns: [
      { ...renderText([{ text }], TEXT_STYLES.label, width), width },
      {
        ...renderText(
          [{ text: pageLabel }],
          TEXT_STYLES.label,
          PAGE_NUMBER_WIDTH,
        ),
        alignment: "right",
      },
    ],
  };
};

/** Lays a document out on A4, as pdfmake's input. */
export const buildDefinition = (
  { language, title, header, blocks }: BlockDocument,
  imagePaths: ImagePaths,
): TDocumentDefinitions => {
  const t = getTranslator(language);
  return {
    pageSize: "A4",
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
    version: "1.7",
    language,
    displayTitle: true,
    info: { title, creator: t("common.appName") },
    defaultStyle: {
      font: "text",
      ...TEXT_STYLES.body,
      lineHeight: 1.4,
      lineHeightMode: "css",
    },
    content: [
      ...renderHeader(header, imagePaths),
      ...renderBlocks(blocks, CONTENT_WIDTH, imagePaths),
    ],
    footer: (number, total) =>
      renderFooter(header, t("documents.page", { number, total })),
  };
};
