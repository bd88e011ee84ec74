/** Stands in for expo-print. Playwright loads slowly, so it loads on first use. */
export const printHtmlInChromium = async (html: string): Promise<Buffer> => {
  const { launchBrowser } = await import("../testing/browser");
  const browser = await launchBrowser();
  try {
    // Like expo-print on iOS, the page can load nothing that is not inlined.
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return await page.pdf({ format: "A4", printBackground: true });
  } finally {
    await browser.close();
  }
};
