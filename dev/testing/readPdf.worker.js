import { parentPort, workerData } from "node:worker_threads";
import { extractText, getDocumentProxy, getResolvedPDFJS } from "unpdf";

const { OPS } = await getResolvedPDFJS();
const pdf = await getDocumentProxy(new Uint8Array(workerData), {
  verbosity: 0,
});
const { text: pageTexts } = await extractText(pdf);
const pages = pageTexts.map((text) => text.replace(/\s+/g, " ").trim());

const strokeColors = [];
let imageCount = 0;
let maxTextX = 0;
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  maxTextX = Math.max(
    maxTextX,
    ...items.map(({ transform, width }) => transform[4] + width),
  );
  const { fnArray: operators, argsArray: operands } =
    await page.getOperatorList();
  for (const [index, operator] of operators.entries()) {
    if (operator === OPS.paintImageXObject) imageCount += 1;
    if (operator === OPS.setStrokeRGBColor)
      strokeColors.push(operands[index][0]);
  }
}

parentPort.postMessage(
  JSON.stringify({
    pages,
    text: pages.join(" "),
    imageCount,
    strokeColors,
    maxTextX,
  }),
);
