import { fitSize, type Size } from "../photos/size";
import { FACT_COLUMN_COUNT, type Fact } from "./blocks";

// A typical note with one photo fits one page.
const MAX_PHOTO_HEIGHT = 280;
// A portrait photo is as high as the landscape photo beside it.
const MAX_PHOTO_HEIGHT_RATIO = 0.75;

/** Returns a photo's uncropped size in its column, in points. */
export const getPrintedSize = (photo: Size, columnWidth: number): Size =>
  fitSize(photo, {
    width: columnWidth,
    height: Math.min(columnWidth * MAX_PHOTO_HEIGHT_RATIO, MAX_PHOTO_HEIGHT),
  });

/** Groups facts into rows. A row's last fact takes the remaining width. */
export const groupFactRows = (facts: Fact[]): Fact[][] => {
  const rows: Fact[][] = [];
  for (const fact of facts) {
    const row = rows.at(-1);
    if (
      row &&
      row.length < FACT_COLUMN_COUNT &&
      !fact.isWide &&
      !row[0]?.isWide
    )
      row.push(fact);
    else rows.push([fact]);
  }
  return rows;
};
