import { App } from "@app/app/App";
import { startTestPhone, type TestPhone } from "@chalkline/dev/testing/phone";
import type { TestUser } from "@chalkline/dev/testing/serverControl";
import {
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

const phones: TestPhone[] = [];

afterEach(async () => {
  await cleanup();
  const reportedErrors = phones.flatMap(({ device }) => device.reportedErrors);
  await Promise.all(phones.splice(0).map((phone) => phone.dispose()));
  expect(reportedErrors).toEqual([]);
});

/** Starts a phone without screens; with `user`, signed in and with the project open. */
export const startPhone = async (
  server: { url: string },
  user?: TestUser,
  projectId?: string,
) => {
  const phone = await startTestPhone(server.url);
  phones.push(phone);
  if (user) await phone.signIn(user, projectId);
  return phone;
};

export const renderApp = (phone: TestPhone) =>
  render(<App runtime={phone.runtime} />);

/** As `startPhone`, and shows the app. With a project open, it starts on the Notes list. */
export const launchApp = async (...args: Parameters<typeof startPhone>) => {
  const phone = await startPhone(...args);
  await renderApp(phone);
  return phone;
};

export const restartApp = async (phone: TestPhone) => {
  await screen.unmount();
  await phone.restart();
  await renderApp(phone);
};

/** Returns the queries of what a finger can reach: the top dialog or sheet, else the screen. */
const getTopLayer = () => {
  const overlay = screen.queryAllByTestId(/^(dialog|sheet)$/).at(-1);
  return overlay ? within(overlay) : screen;
};

/** Waits for the last enabled control with that accessibility label or text. */
const findControl = (name: string | RegExp) =>
  waitFor(() => {
    const layer = getTopLayer();
    const element =
      layer.queryAllByLabelText(name).at(-1) ??
      layer.queryAllByText(name).at(-1);
    // A failing `getBy` query would print the whole tree on every poll.
    if (!element) throw new Error(`No control has the label or text ${name}`);
    expect(element).toBeEnabled();
    return element;
  });

export const pressControl = async (name: string | RegExp) => {
  await fireEvent.press(await findControl(name));
};

/** Replaces the text of the field with that label. */
export const fillField = async (label: string, text: string) => {
  await fireEvent.changeText(
    await waitFor(() => getTopLayer().getByLabelText(label)),
    text,
  );
};

export const waitForSync = (phone: TestPhone) =>
  waitFor(() => expect(phone.client.outbox.getEntries()).toEqual([]));
