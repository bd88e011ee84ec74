import { waitUntil } from "../testing/waitUntil";
import { phone, team } from "./support/site";

const getProfileStatus = async (user) => (await user.http.get("/me")).status;

const waitForTokenDeletion = () =>
  waitUntil(async () => (await phone.device.tokenStore.getToken()) === null);

describe("a sign-out without a connection", () => {
  // Unlike `device.setOnline`, the link's own switch does not notify the app.
  beforeEach(async () => {
    phone.device.link.setOnline(false);
    await phone.runtime.signOut();
  });

  it("holds after a restart", async () => {
    await phone.restart();

    expect(phone.runtime.store.getState().session).toBeNull();
  });

  it("revokes the token when the connection returns", async () => {
    expect(await getProfileStatus(team.inspector)).toBe(200);

    phone.device.setOnline(true);
    await waitForTokenDeletion();

    expect(await getProfileStatus(team.inspector)).toBe(401);
  });

  it("revokes the token at the next start", async () => {
    phone.device.link.setOnline(true);

    await phone.restart();
    await waitForTokenDeletion();

    expect(await getProfileStatus(team.inspector)).toBe(401);
  });

  it("revokes the token in the background task", async () => {
    phone.device.link.setOnline(true);

    await phone.runtime.syncInBackground();

    expect(await getProfileStatus(team.inspector)).toBe(401);
  });

  it("keeps the token for a retry when a Wi-Fi login page answers", async () => {
    phone.device.link.setFaults([{ mode: "loginPage" }]);
    phone.device.link.setOnline(true);

    await phone.runtime.syncInBackground();

    expect(await phone.device.tokenStore.getToken()).toBe(
      team.inspector.session.token,
    );
  });

  it("revokes only that token when another account signs in", async () => {
    phone.device.link.setOnline(true);

    await phone.signIn(team.manager);
    await waitUntil(
      async () => (await getProfileStatus(team.inspector)) === 401,
    );

    expect(await phone.device.tokenStore.getToken()).toBe(
      team.manager.session.token,
    );
    expect(await getProfileStatus(team.manager)).toBe(200);
  });
});
