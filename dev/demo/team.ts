import { setTimeout } from "node:timers/promises";
import { inviteFirstAdmin } from "@plumbmark/api/services/auth/invitations";
import type { RunningServer } from "@plumbmark/api/startServer";
import { membersResponseSchema, type Role } from "@plumbmark/shared";
import type { SmtpSink } from "../smtp-sink";
import { DEMO_LOGINS } from "./logins";
import { acceptInvitation, create, PROJECT_ID, type Person } from "./person";

export const TIME_ZONE = "Europe/Oslo";

export interface Team extends Record<keyof typeof DEMO_LOGINS, Person> {
  companyIds: Record<"builder" | "tiler" | "painter", string>;
}

/** The project, its three companies, and a member in each role. */
export async function gatherTeam(server: RunningServer, sink: SmtpSink): Promise<Team> {
  const link = await inviteFirstAdmin(server.dependencies, DEMO_LOGINS.admin.email);
  const admin = await acceptInvitation(server.url, link, DEMO_LOGINS.admin.name);
  await admin.call("/projects", {
    id: PROJECT_ID,
    name: "Harbour House",
    address: "12 Quay Street",
    timeZone: TIME_ZONE,
    companyName: "Harbour Builders",
  });

  const [founder] = membersResponseSchema.parse(
    await admin.call(`/projects/${PROJECT_ID}/members`),
  ).members;
  const tilers = create("company", { name: "North Tiling" });
  const painters = create("company", { name: "Quay Painting" });
  await admin.push([tilers, painters]);
  const companyIds = {
    builder: founder?.companyId ?? "",
    tiler: tilers.entityId,
    painter: painters.entityId,
  };

  async function invite(
    login: keyof typeof DEMO_LOGINS,
    role: Role,
    companyId: string,
  ): Promise<Person> {
    const { email, name } = DEMO_LOGINS[login];
    await admin.call(`/projects/${PROJECT_ID}/invitations`, { email, role, companyId });
    return acceptInvitation(server.url, await firstMailTo(sink, email), name);
  }

  return {
    companyIds,
    admin,
    supervisor: await invite("supervisor", "supervisor", companyIds.builder),
    tiler: await invite("tiler", "contractor", companyIds.tiler),
    painter: await invite("painter", "contractor", companyIds.painter),
    viewer: await invite("viewer", "viewer", companyIds.builder),
  };
}

async function firstMailTo(sink: SmtpSink, email: string): Promise<string> {
  for (;;) {
    const mail = sink.mails.find(({ to }) => to === email);
    if (mail) return mail.text;
    await setTimeout(50);
  }
}
