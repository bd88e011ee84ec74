import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import type { TestUser } from "./serverControl";

interface WorkspaceOptions extends BrowserContextOptions {
  /** Signed in through the session cookie. */
  user?: TestUser;
  /** Under `/workspace/`, such as `projects/<id>/notes`. */
  path?: string;
}

/** Opens the web workspace in a browser context of its own. */
export const openWorkspacePage = async (
  browser: Browser,
  serverUrl: string,
  { user, path = "", ...contextOptions }: WorkspaceOptions,
): Promise<Page> => {
  const context = await browser.newContext({
    viewport: { width: 1366, height: 900 },
    locale: "en-GB",
    ...contextOptions,
  });
  if (user)
    await context.addCookies([
      { name: "chalkline_session", value: user.session.token, url: serverUrl },
    ]);
  const page = await context.newPage();
  await page.goto(`${serverUrl}/workspace/${path}`, { waitUntil: "commit" });
  return page;
};
