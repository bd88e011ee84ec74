import type {
  BlockOf,
  DocumentPhoto,
} from "@chalkline/common/documents/blocks";
import { getPrintedSize, groupRows } from "@chalkline/common/documents/layout";
import {
  BLOCK_GAP,
  COLUMN_GAP,
  TEXT_STYLES,
} from "@chalkline/common/documents/styles";
import { getMarkupStrokes } from "@chalkline/common/photos/markup";
import type { Size } from "@chalkline/common/photos/size";
import { LIGHT_COLORS as colors } from "@chalkline/common/theme/colors";
import type { CanvasElement, Column, Content } from "pdfmake/interfaces";
import { renderText } from "./text";

/** File paths by media URL. */
export type ImagePaths = Partial<Record<string, string>>;

const renderPlaceholder = (
  { placeholder }: DocumentPhoto,
  { width, height }: Size,
): Content => ({
  table: {
    widths: [width],
    heights: [height],
    body: [
      [
        {
          ...renderText([{ text: placeholder }], TEXT_STYLES.caption, width),
          alignment: "center",
          marginTop: height / 2 - BLOCK_GAP,
          fillColor: colors.background,
        },
      ],
    ],
  },
  layout: "noBorders",
});

/** Draws over the photo that precedes it. Canvas paths render several times faster than an SVG node. */
const renderMarkup = (
  { annotations }: DocumentPhoto,
  size: Size,
): Content[] => {
  const paths = getMarkupStrokes({ ...size, annotations }).map(
    ({ d, stroke, strokeWidth }) => ({
      type: "path",
      d,
      lineColor: stroke,
      lineWidth: strokeWidth,
      lineCap: "round",
      lineJoin: "round",
    }),
  );
  if (paths.length === 0) return [];
  return [
    {
      // @types/pdfmake does not cover the `path` element yet.
      canvas: paths as unknown as CanvasElement[],
      relativePosition: { x: 0, y: -size.height },
    },
  ];
};

const renderPhoto = (
  photo: DocumentPhoto,
  width: number,
  imagePaths: ImagePaths,
): Column => {
  const size = getPrintedSize(photo, width);
  const imagePath = photo.url && imagePaths[photo.url];
  const picture: Content[] = imagePath
    ? [
        { image: imagePath, fit: [size.width, size.height] },
        ...renderMarkup(photo, size),
      ]
    : [renderPlaceholder(photo, size)];
  return {
    width,
    stack: [
      ...picture,
      {
        ...renderText(photo.caption, TEXT_STYLES.caption, width),
        marginTop: 4,
      },
    ],
  };
};

/** Returns one node per row of photos, each with its captions. */
export const renderPhotoRows = (
  { photos, columnCount }: BlockOf<"photos">,
  width: number,
  imagePaths: ImagePaths,
): Content[] => {
  const columnWidth = (width - COLUMN_GAP * (columnCount - 1)) / columnCount;
  return groupRows(photos, columnCount).map((row) => ({
    columns: row.map((photo) => renderPhoto(photo, columnWidth, imagePaths)),
    columnGap: COLUMN_GAP,
    marginBottom: BLOCK_GAP,
  }));
};
