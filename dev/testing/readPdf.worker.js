import { parentPort, workerData } from "node:worker_threads";
import { extractText, getDocumentProxy, getResolvedPDFJS } from "unpdf";

const { OPS } = await getResolvedPDFJS();
const pdf = await getDocumentProxy(new Uint8Array(workerData), {
  verbosity: 0,
});
const { text: pageTexts } = await extractText(pdf);
const pages = pageTexts.map((text) => text.replace(/\s+/g, " ").trim());

let imageCount = 0;
let maxTextX = 0;
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  maxTextX = Math.max(
    maxTextX,
    ...items.map(({ transform, width }) => transform[4] + width),
  );
  const { fnArray: operators } = await page.getOperatorList();
  imageCount += operators.filter(
    (operator) => operator === OPS.paintImageXObject,
  ).length;
}

parentPort.postMessage(
  JSON.stringify({ pages, text: pages.join(" "), imageCount, maxTextX }),
);
