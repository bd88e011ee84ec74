// Prints the HTML on stdin in Chromium, and writes the PDF to stdout.
import { text } from "node:stream/consumers";
import { launchBrowser } from "../testing/browser";

const browser = await launchBrowser();
try {
  // Like expo-print on iOS, the page can load nothing that is not inlined.
  const page = await browser.newPage({ offline: true });
  await page.setContent(await text(process.stdin));
  process.stdout.write(await page.pdf({ format: "A4" }));
} finally {
  await browser.close();
}
