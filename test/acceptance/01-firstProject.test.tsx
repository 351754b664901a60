import { expect, test } from "@jest/globals";
import { aPhone, button, openApp, phoneOf, realServer, see, tap, type } from "../support/app";

const server = realServer();

test("a fresh account is told that it has no projects", async () => {
  const account = await server.anAccount();
  openApp(aPhone(server));

  await type("Email", account.email);
  await type("Password", account.password);
  await tap("Sign in");

  expect(await see("No projects yet — create one or ask for an invitation.")).toBeOnTheScreen();
});

test("a project that an admin creates appears in the list", async () => {
  openApp(await phoneOf(server, await server.anAccount()));

  await tap("New project");
  await type("Project name", "Mill Lane School");
  await type("Your company", "Harbour Build");
  await tap("Create project");

  expect(await button(/Mill Lane School/)).toBeOnTheScreen();
});
