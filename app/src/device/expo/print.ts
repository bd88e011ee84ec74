import { FOOTER_HEIGHT, PAGE_MARGIN } from "@chalkline/common/documents/styles";
import { printToFileAsync } from "expo-print";

// In points; expo-print defaults to US Letter.
const A4_SIZE = { width: 595, height: 842 };
// Only iOS reads this option. Android takes its margins from the HTML's @page rule.
const MARGINS = {
  top: PAGE_MARGIN,
  right: PAGE_MARGIN,
  bottom: FOOTER_HEIGHT,
  left: PAGE_MARGIN,
};

export const printToPdf = async (html: string): Promise<string> =>
  (await printToFileAsync({ html, ...A4_SIZE, margins: MARGINS })).uri;
