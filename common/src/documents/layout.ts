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

export const groupRows = <Item>(items: Item[], columnCount: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

/** Groups facts into rows. A row's last fact takes the remaining width. */
export const groupFactRows = (facts: Fact[]): Fact[][] =>
  groupRows(facts, FACT_COLUMN_COUNT);
