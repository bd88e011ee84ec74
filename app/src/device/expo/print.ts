import { printToFileAsync } from "expo-print";

// In points; expo-print defaults to US Letter.
const A4_SIZE = { width: 595, height: 842 };

export const printToPdf = async (html: string): Promise<string> =>
  (await printToFileAsync({ html, ...A4_SIZE })).uri;
