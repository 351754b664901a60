import { describe, expect, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  aFakeSite,
  button,
  openApp,
  phoneOf,
  realServer,
  see,
  tap,
  type,
  type RealSite,
} from "../support/app";
import { aMember, anId, CREATED_AT } from "../support/builders";

const server = realServer();

describe("members", () => {
  async function openMoreThanAPage() {
    const { backend, openAs } = aFakeSite();
    for (let index = 0; index < 50; index++) backend.put("member", aMember({ name: "Bo Ek" }));
    await openAs("admin", "/members");
    await see("Bo Ek");
  }

  test("scrolling to the end brings the next page", async () => {
    await openMoreThanAPage();

    fireEvent.scroll(screen.getByTestId("members"), {
      nativeEvent: { contentOffset: { x: 0, y: 4_900 } },
    });

    expect(await see("Vera Aas")).toBeOnTheScreen();
  });

  test("a search finds one who is past the first page", async () => {
    await openMoreThanAPage();

    await type("Search members", "vera");

    expect(await see("Vera Aas")).toBeOnTheScreen();
  });

  test("an admin changes a role", async () => {
    await aFakeSite().openAs("admin", "/members");

    await tap(/Vera Aas/, "Role", /Records, assigns/, "Save");

    await waitFor(async () => expect(await button(/Vera Aas/)).toHaveTextContent(/Supervisor/));
  });

  test("an admin deactivates a member", async () => {
    await aFakeSite().openAs("admin", "/members");

    await tap(/Tom Dahl/, "Deactivate");
    await see("Deactivate Tom Dahl?");
    await tap("Deactivate");

    await waitFor(async () => expect(await button(/Tom Dahl/)).toHaveTextContent(/Deactivated/));
  });

  test("the last admin is told why they can't step down", async () => {
    await aFakeSite().openAs("admin", "/members");

    await tap(/Ada Lund/, "Role", /Reads everything/, "Save");

    expect(
      await see("A project needs an admin. Make someone else an admin first."),
    ).toBeOnTheScreen();
  });

  test("a supervisor can only read them", async () => {
    await aFakeSite().openAs("supervisor", "/members");
    await see("Tom Dahl");

    expect(screen.queryAllByRole("button", { name: /Tom Dahl|Invite people/ })).toHaveLength(0);
  });
});

describe("inviting", () => {
  async function fillIn(addresses: (site: RealSite) => string) {
    const site = await server.aSite();
    const phone = await phoneOf(server, site.admin);
    openApp(phone, `/projects/${site.id}/members/invitations`);
    await tap("Invite people", "Company", "North Tiling");
    await type("Email addresses", addresses(site));
    return { site, phone };
  }

  test("invites each of several pasted addresses", async () => {
    await fillIn(() => "Ann Berg <Ann@Example.com>; bo@example.com\r\nann@example.com");

    await tap("Send 2 invitations");

    await waitFor(async () =>
      expect(await button(/ann@example.com/)).toHaveTextContent(/Contractor · North Tiling/),
    );
    await waitFor(async () =>
      expect(await button(/bo@example.com/)).toHaveTextContent(/Contractor · North Tiling/),
    );
  });

  test("names what isn't an address", async () => {
    await fillIn(() => "ann@example.com, bo.example.com");

    await tap("Send 2 invitations");

    expect(await see(/isn't an email address: “bo.example.com”/)).toBeOnTheScreen();
  });

  test("leaves only the refused address in the field", async () => {
    const { site } = await fillIn(({ tiler }) => `${tiler.email}, ann@example.com`);

    await tap("Send 2 invitations");
    await see(/is already a member/);

    expect(screen.getByLabelText("Email addresses")).toHaveDisplayValue(site.tiler.email);
  });

  test("says that it needs a connection", async () => {
    const { phone } = await fillIn(() => "ann@example.com");
    phone.controls.setAirplaneMode(true);

    await tap("Send 1 invitation");

    expect(await see("Inviting needs a connection.")).toBeOnTheScreen();
  });
});

describe("an invitation", () => {
  async function inviteAndOpen(email: string) {
    const { id, admin } = await server.aSite();
    await admin.call(`/projects/${id}/invitations`, {
      email,
      role: "viewer",
      companyId: admin.companyId,
    });
    await server.idle();
    openApp(await phoneOf(server, admin), `/projects/${id}/members/invitations`);
  }

  test("can be sent again", async () => {
    await inviteAndOpen("cy@example.com");

    await tap(/cy@example.com/, "Resend");

    expect(await see("A new link is on its way to cy@example.com.")).toBeOnTheScreen();
  });

  test("can be withdrawn", async () => {
    await inviteAndOpen("di@example.com");

    await tap(/di@example.com/, "Withdraw");

    expect(await see("Nobody is waiting to accept an invitation.")).toBeOnTheScreen();
  });
});

describe("failed mail", () => {
  /** The fake backend mails nothing, so this phone is handed one failed mail, until it is resent. */
  async function openFailedMail() {
    const { backend, site, home } = aFakeSite();
    const phone = await phoneOf(backend, site.admin);
    const mail = {
      id: anId(),
      to: "ed@example.com",
      subject: "Cracked tile",
      reason: "550 No such mailbox",
      failedAt: CREATED_AT,
    };
    const listUrl = `${backend.url}${home}/failed-mails`;
    const answer = (body: object) => ({ status: 200, text: async () => JSON.stringify(body) });
    let mails = [mail];

    const fetch: typeof phone.fetch = async (url, request) => {
      if (url === listUrl) return answer({ mails });
      if (url !== `${listUrl}/${mail.id}/resend`) return phone.fetch(url, request);
      mails = [];
      return answer({ done: true });
    };
    openApp({ ...phone, fetch }, `${home}/failed-mail`);
  }

  test("is listed with the mail server's reason", async () => {
    await openFailedMail();

    expect(await see("550 No such mailbox")).toBeOnTheScreen();
  });

  test("leaves the list when it is sent again", async () => {
    await openFailedMail();

    await tap("Send again");

    expect(await see("No mail has failed.")).toBeOnTheScreen();
  });
});
