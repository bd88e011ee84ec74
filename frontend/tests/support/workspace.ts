import { AxeBuilder } from "@axe-core/playwright";
import { launchBrowser } from "@chalkline/dev/testing/browser";
import {
  startTestServer,
  type TestServer,
} from "@chalkline/dev/testing/server";
import { openWorkspacePage } from "@chalkline/dev/testing/workspace";
import type { Browser, Page } from "@playwright/test";

/** The test file's server. Importing this module starts it, together with Chromium. */
export let server: TestServer;
let browser: Browser;

beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
});

afterEach(async () => {
  const pages = browser.contexts().flatMap((context) => context.pages());
  const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(pageErrors.flat()).toEqual([]);
});

afterAll(async () => {
  await browser.close();
  await server.stop();
});

export const openWorkspace = (
  options: Parameters<typeof openWorkspacePage>[2] = {},
) => openWorkspacePage(browser, server.url, options);

/** Returns axe's serious and critical findings, as "rule: selector". */
export const findSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ target }) => `${id}: ${target}`));
};
