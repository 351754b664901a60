import {
  acceptInvitationRequestSchema,
  canSee,
  createProjectRequestSchema,
  entityRow,
  invitationPreviewRequestSchema,
  invitationRequestSchema,
  isAdmin,
  OPEN_STATUSES,
  parseOrRefuse,
  Refusal,
  t,
} from "@plumbmark/shared";
import type { Invitation, Member, ProjectSummary, User } from "@plumbmark/shared";
import { aCompany, aMember, anId, aProject } from "../support/builders";
import { linkExpired, type Accounts } from "./accounts";
import { enterProject, type Routes, type World } from "./route";

const WEEK_MS = 7 * 24 * 60 * 60_000;

function memberRow({ id, name, email }: User, values: Partial<Member>) {
  return entityRow("member", aMember({ ...values, userId: id, name, email }));
}

export function projectRoutes(world: World): Routes {
  const { store } = world;

  async function summaryOf(user: User, projectId: string): Promise<ProjectSummary> {
    const { member, ledger, source, access } = await enterProject(world, user, projectId);
    const open = await source.find("task", "status", OPEN_STATUSES);
    const counted = open.filter((row) => !row.deleted && canSee(access, { entity: "task", row }));
    const project = await ledger.need("project", projectId);
    return { ...project, role: member.role, openTaskCount: counted.length };
  }

  return {
    async "GET /projects"(call) {
      const user = call.user();
      const own = store.rows("member").filter(({ userId, active }) => userId === user.id && active);
      return {
        projects: await Promise.all(own.map(({ projectId }) => summaryOf(user, projectId))),
        canCreateProjects: user.canCreateProjects,
      };
    },
    "POST /projects"({ input, user }) {
      if (!user().canCreateProjects) throw new Refusal("forbidden", t("rules.forbidden"));
      const { companyName, ...fields } = parseOrRefuse(createProjectRequestSchema, input);
      const projectId = fields.id;
      const company = aCompany({ projectId, name: companyName });
      const [project] = store.write(projectId, [
        entityRow("project", aProject({ ...fields, projectId })),
        entityRow("company", company),
        memberRow(user(), { projectId, companyId: company.id, role: "admin" }),
      ]);
      return project?.row;
    },
    async "GET /projects/*/members"({ param, user }) {
      const { source } = await enterProject(world, user(), param);
      return { members: await source.find("member", "projectId", [param]), next: null };
    },
  };
}

export function invitationRoutes(world: World, accounts: Accounts): Routes {
  const { store } = world;
  const byToken = new Map<string, Invitation & { projectId: string }>();

  async function checkAdmin(user: User, projectId: string) {
    const { access } = await enterProject(world, user, projectId);
    if (!isAdmin(access)) throw new Refusal("forbidden", t("rules.forbidden"));
  }

  function find(token: string) {
    const invitation = byToken.get(token);
    if (!invitation) throw linkExpired();
    return invitation;
  }

  return {
    async "POST /projects/*/invitations"({ param: projectId, input, user }) {
      await checkAdmin(user(), projectId);
      const request = parseOrRefuse(invitationRequestSchema, input);
      const expiresAt = new Date(world.now().getTime() + WEEK_MS).toISOString();
      const token = anId();
      byToken.set(token, { ...request, id: anId(), projectId, expiresAt });
      accounts.mailedTokens.set(request.email, token);
      return find(token);
    },
    async "GET /projects/*/invitations"({ param, user }) {
      await checkAdmin(user(), param);
      return { invitations: [...byToken.values()].filter(({ projectId }) => projectId === param) };
    },
    "POST /auth/invite/preview"({ input }) {
      const { token } = parseOrRefuse(invitationPreviewRequestSchema, input);
      const { email, role, projectId } = find(token);
      const project = store.rows("project").find(({ id }) => id === projectId);
      return { email, role, projectName: project?.name, hasAccount: accounts.has(email) };
    },
    "POST /auth/invite/accept"({ input }) {
      const { token, name, password } = parseOrRefuse(acceptInvitationRequestSchema, input);
      const { email, role, companyId, projectId } = find(token);
      const user = accounts.has(email)
        ? accounts.checkPassword(email, password)
        : accounts.add({ id: anId(), name, email, canCreateProjects: role === "admin" }, password);
      byToken.delete(token);
      store.write(projectId, [memberRow(user, { projectId, companyId, role })]);
      return accounts.startSession(user);
    },
  };
}
