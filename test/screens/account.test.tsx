import { expect, test } from "@jest/globals";
import {
  aFakeSite,
  aPhone,
  button,
  killApp,
  openApp,
  realServer,
  see,
  tap,
  type,
} from "../support/app";
import { PASSWORD } from "../support/site";

const server = realServer();

async function signIn(email: string, password: string) {
  await type("Email", email);
  await type("Password", password);
  await tap("Sign in");
}

test("a wrong password is told on the sign-in screen", async () => {
  const account = await server.anAccount();
  openApp(aPhone(server));

  await signIn(account.email, "not the password");

  expect(await see("The email address or the password is wrong.")).toBeOnTheScreen();
});

test("signing in without signal says that a connection is needed", async () => {
  const { backend, site } = aFakeSite();
  backend.setMode("offline");
  openApp(aPhone(backend));

  await signIn(site.tiler.email, PASSWORD);

  expect(await see(/No connection to the server/)).toBeOnTheScreen();
});

test("a mail's link leads to its task after signing in", async () => {
  const { backend, site, home } = aFakeSite();
  const task = backend.put("task", site.aTask({ number: 142 }));
  openApp(aPhone(backend), `${home}/tasks/${task.id}`);

  await signIn(site.tiler.email, PASSWORD);

  expect(await see("Snag #142")).toBeOnTheScreen();
});

test("without signal the app opens on the last project", async () => {
  const { backend, openAs } = aFakeSite();
  const phone = await openAs("supervisor");
  await see("Building A");

  backend.setMode("offline");
  openApp(await killApp(backend, phone));

  expect(await see("Building A")).toBeOnTheScreen();
});

test("a pasted invitation mail leads into the project", async () => {
  const site = await server.aSite();
  const email = `new.${site.tiler.email}`;
  await site.admin.call(`/projects/${site.id}/invitations`, {
    email,
    role: "contractor",
    companyId: site.tiler.companyId,
  });
  openApp(aPhone(server));

  await tap(/Invited to a project/);
  await type("Link", (await server.waitForMail(email)).text);
  await tap("Continue");
  await type("Your name", "Nora New");
  await type("Password", "a long enough password");
  await tap("Accept invitation");

  expect(await button(/Harbour House/)).toBeOnTheScreen();
});

test("an invitation that is no longer valid says what to do", async () => {
  openApp(aPhone(server), "/invite/aB3_dE6-gH9jK2mN5pQ8");

  expect(await see(/ask .* for a new/i)).toBeOnTheScreen();
});

test("a forgotten password is replaced through the mailed link", async () => {
  const { tiler } = await server.aSite();
  openApp(aPhone(server));

  await tap("Forgot password?");
  await type("Email", tiler.email);
  await tap("Send link", "Paste a link");
  await type("Link", (await server.waitForMail(tiler.email, "password")).text);
  await tap("Continue");
  await type("Password", "a brand new password");
  await tap("Save and sign in");

  expect(await button(/Harbour House/)).toBeOnTheScreen();
});
