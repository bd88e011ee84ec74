import { DARK_COLORS } from "@chalkline/common/theme/colors";
import { createNote } from "@chalkline/dev/testing/notes";
import { createProject, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";

const PASSWORD = "plumb and level";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setClock(new Date()));
afterAll(() => server.stop());

const requestCode = async (email) => {
  await fillField("E-mail", email);
  await pressControl("Send code");
};

const enterLatestCode = async (email) => {
  await screen.findByLabelText("6-digit code");
  await fillField("6-digit code", await server.getLatestCode(email));
};

const openProfile = async (user) => {
  const phone = await launchApp(server, user);
  await pressControl("Profile");
  return phone;
};

const openProfileWithUnsentNote = async () => {
  const user = await server.signIn();
  const phone = await launchApp(server, user, (await createProject(user)).id);
  phone.device.setOnline(false);
  await pressControl("New note");
  await fillField("Title", "Crack in beam");
  await pressControl("Save");
  await screen.findByText("Pending");
  await pressControl("Profile");
  return phone;
};

describe("Sign-in", () => {
  const submitPassword = async (password) => {
    const user = await server.signIn();
    await user.http.put("/me/password", { password: PASSWORD });
    await launchApp(server);
    await pressControl("Use a password instead");
    await fillField("E-mail", user.email);
    await fillField("Password", password);
    await pressControl("Sign in");
  };

  it("acceptance check 1: a new user signs in, creates Block A, and is its manager", async () => {
    const email = createEmailAddress();
    await launchApp(server);
    await requestCode(email);
    await enterLatestCode(email);
    await fillField("Full name", "Marta Okafor");
    await pressControl("Continue");
    await screen.findByText("Create your first project");

    await pressControl("New project");
    await fillField("Project name", "Block A");
    await pressControl("Save");

    expect(await screen.findByText("Block A")).toBeOnTheScreen();
    expect(screen.getByText("Manager")).toBeOnTheScreen();
  });

  it("opens Projects after the right password", async () => {
    await submitPassword(PASSWORD);

    expect(
      await screen.findByText("Create your first project"),
    ).toBeOnTheScreen();
  });

  it("explains a wrong password", async () => {
    await submitPassword("wrong password");

    expect(
      await screen.findByText("The e-mail or password is wrong."),
    ).toBeOnTheScreen();
  });

  it("explains an expired code", async () => {
    const email = createEmailAddress();
    await launchApp(server);
    await requestCode(email);
    await screen.findByText("Check your e-mail");
    await server.setClock(addMinutes(new Date(), 11));

    await enterLatestCode(email);

    expect(
      await screen.findByText(/^That code is wrong or has expired/),
    ).toBeOnTheScreen();
  });

  it("empties the input after a wrong code, so that the next one can be typed", async () => {
    const email = createEmailAddress();
    await launchApp(server);
    await requestCode(email);
    await screen.findByText("Check your e-mail");
    const code = await server.getLatestCode(email);

    await fillField("6-digit code", code === "000000" ? "111111" : "000000");

    await screen.findByText(/^That code is wrong/);
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  it("offers a retry when the server is unreachable", async () => {
    const phone = await launchApp(server);
    phone.device.setOnline(false);
    await requestCode(createEmailAddress());
    await screen.findByText(/^Can't reach the server/);

    phone.device.setOnline(true);
    await pressControl("Send code");

    expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
  });

  it("returns to Sign-in and clears the token after a 401", async () => {
    const user = await server.signIn();
    const phone = await launchApp(server, user);
    await waitUntil(phone.client.socket.isOpen);

    await user.http.post("/auth/logout");

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    expect(await phone.device.tokenStore.getToken()).toBeNull();
  });
});

describe("Profile", () => {
  const submitNewPassword = async (password) => {
    await pressControl("Set a password");
    await fillField("New password", password);
    await pressControl("Save");
  };
  const getLoginStatus = async ({ email }) =>
    (await server.http.post("/auth/login", { email, password: PASSWORD }))
      .status;

  it("saves a new name", async () => {
    const user = await server.signIn();
    await openProfile(user);

    await pressControl("Name");
    await fillField("Full name", " Marta Okafor ");
    await pressControl("Save");

    expect(await screen.findByText("Marta Okafor")).toBeOnTheScreen();
    expect((await user.http.get("/me")).data.displayName).toBe("Marta Okafor");
  });

  it("keeps a typed name that cannot be saved offline", async () => {
    const phone = await openProfile(await server.signIn());
    phone.device.setOnline(false);

    await pressControl("Name");
    await fillField("Full name", "Marta Okafor");
    await pressControl("Save");

    expect(
      await screen.findByText(/^Can't reach the server/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Marta Okafor")).toBeOnTheScreen();
  });

  it("shows a name that another device saved", async () => {
    const user = await server.signIn();
    const phone = await openProfile(user);
    await waitUntil(phone.client.socket.isOpen);

    await user.http.patch("/me", { displayName: "Marta Okafor" });

    expect(await screen.findByText("Marta Okafor")).toBeOnTheScreen();
  });

  it("switches the app to Spanish", async () => {
    await openProfile(await server.signIn());

    await pressControl("Language");
    await pressControl("Español");

    expect(await screen.findByText("Cerrar sesión")).toBeOnTheScreen();
  });

  it("keeps the dark theme after a restart", async () => {
    const phone = await openProfile(await server.signIn());
    await pressControl("Theme");
    await pressControl("Dark");

    await restartApp(phone);

    expect(await screen.findByText("Create your first project")).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it("names the minimum length of a password", async () => {
    await openProfile(await server.signIn());

    await submitNewPassword("short");

    expect(
      await screen.findByText("Use at least 8 characters"),
    ).toBeOnTheScreen();
  });

  it("sets a password without a code right after a sign-in", async () => {
    const user = await server.signIn();
    await openProfile(user);

    await submitNewPassword(PASSWORD);

    await screen.findByText("Password saved");
    expect(await getLoginStatus(user)).toBe(200);
  });

  it("asks for a fresh code before setting a password 10 minutes after a sign-in", async () => {
    const user = await server.signIn();
    await openProfile(user);
    await server.setClock(addMinutes(new Date(), 11));

    await submitNewPassword(PASSWORD);
    await enterLatestCode(user.email);

    expect(await screen.findByLabelText("Change password")).toBeOnTheScreen();
    expect(await getLoginStatus(user)).toBe(200);
  });

  it("signs out, and revokes the token", async () => {
    const user = await server.signIn();
    await openProfile(user);

    await pressControl("Sign out");
    await screen.findByText("Sign out?");
    await pressControl("Sign out");

    expect(await screen.findByText("Send code")).toBeOnTheScreen();
    await waitUntil(async () => (await user.http.get("/me")).status === 401);
  });

  it("warns before signing out with a note in the outbox", async () => {
    await openProfileWithUnsentNote();

    await pressControl("Sign out");

    expect(
      await screen.findByText(/^Not sent yet: 1 note\./),
    ).toBeOnTheScreen();
  });
});

describe("Data deletion", () => {
  const openDeletion = async () => {
    await pressControl("Request data deletion");
    await screen.findByText(/^E-mails already delivered can't be recalled/);
  };
  const confirmDeletion = async () => {
    await pressControl("Request data deletion");
    await pressControl("Delete my data");
    await screen.findByText(/^Your data is being deleted/);
  };

  it("returns to Sign-in, and leaves nothing of the account on the phone", async () => {
    const { inspector, project } = await createTeam(server);
    const { device } = await launchApp(server, inspector, project.id);
    await pressControl("Profile");
    await openDeletion();

    await confirmDeletion();

    expect(screen.getByText("Send code")).toBeOnTheScreen();
    expect(screen.queryByText(/^You were signed out/)).not.toBeOnTheScreen();
    const storedPairs = await device.storage.multiGet(
      await device.storage.getAllKeys(),
    );
    expect(JSON.stringify(storedPairs)).not.toContain(inspector.id);
  });

  it("warns about a note in the outbox", async () => {
    await openProfileWithUnsentNote();

    await openDeletion();

    expect(screen.getByText(/^Not sent yet: 1 note\./)).toBeOnTheScreen();
  });

  it("hands the company to the chosen successor", async () => {
    const { manager, inspector } = await createTeam(server);
    await openProfile(manager);
    await openDeletion();

    await pressControl("Next owner");
    await pressControl("Ivan Inspector");
    await confirmDeletion();

    expect((await inspector.http.get("/projects")).data.projects).toMatchObject(
      [{ organizationOwnerId: inspector.id }],
    );
  });

  it("says in the confirmation that a company without other members is deleted", async () => {
    const user = await server.signIn();
    await createProject(user, { organizationName: "Solo Surveys" });
    await openProfile(user);
    await openDeletion();

    await pressControl("Request data deletion");

    expect(await screen.findByTestId("dialog")).toHaveTextContent(
      /Solo Surveys .* will be deleted with its project/,
    );
  });

  it("shows the author as Former member on another member's phone", async () => {
    const { manager, inspector, project } = await createTeam(server);
    await createNote(inspector, project.id);
    await launchApp(server, manager, project.id);
    await pressControl("#1 Crack in beam");
    await screen.findAllByText(/Ivan Inspector/);

    await inspector.http.post("/me/deletion-request");

    await screen.findAllByText(/Former member/);
    expect(screen.queryAllByText(/Ivan Inspector/)).toEqual([]);
  });
});
