import { FACT_COLUMN_COUNT, type Fact } from "./blocks";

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
