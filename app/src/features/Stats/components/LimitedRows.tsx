import { Button } from "@app/components/Button";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const INITIAL_ROW_COUNT = 7;
const ROW_COUNT_STEP = 30;

interface LimitedRowsProps<Row> {
  rows: Row[];
  renderRows: (visibleRows: Row[]) => ReactNode;
}

/** Renders the first rows, with a button for more. */
export const LimitedRows = <Row,>({
  rows,
  renderRows,
}: LimitedRowsProps<Row>): ReactNode => {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(rows.length - rowLimit, ROW_COUNT_STEP);
  // The button would take as much room as one more row.
  const isLimited = nextRowCount > 1;
  return (
    <View>
      {renderRows(isLimited ? rows.slice(0, rowLimit) : rows)}
      {isLimited && (
        <Button
          mode="text"
          label={t("stats.showMore", { count: nextRowCount })}
          onPress={() => {
            setRowLimit(rowLimit + nextRowCount);
          }}
        />
      )}
    </View>
  );
};
