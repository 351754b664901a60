import { projectSource, type StoredInvitation } from "@plumbmark/db";
import { openLedger, t } from "@plumbmark/shared";
import type { Dependencies } from "../../../dependencies";
import { findAccountByEmail } from "../../auth/accounts";
import { findUsableInvitation } from "../../auth/invitations";
import { INVITATION_DAYS, invitationLink, RESET_MINUTES, resetLink } from "../../auth/links";
import { isUsableReset } from "../../auth/passwordReset";
import type { Message } from "../mailer";
import { aside, button, facts, heading, paragraph, type Block } from "./blocks";
import { layOut } from "./layout";

/** Null when the link no longer works: the invitation was withdrawn, replaced or accepted. */
export async function invitationMessage(
  dependencies: Dependencies,
  address: string,
  token: string,
): Promise<Message | null> {
  const invitation = await findUsableInvitation(dependencies, token);
  if (!invitation) return null;

  const { subject, opening } = await describeInvitation(dependencies, invitation);
  const account = await findAccountByEmail(dependencies.db, address);
  const letter = layOut({
    subject,
    blocks: [
      ...opening,
      paragraph(account ? t("mail.invitation.withAccount") : t("mail.invitation.withoutAccount")),
      button(t("mail.invitation.accept"), invitationLink(dependencies.settings, token)),
      aside(t("mail.invitation.validity", { days: INVITATION_DAYS })),
    ],
    footer: t("mail.invitation.footer"),
  });
  return { ...letter, to: { name: account?.name ?? "", address } };
}

async function describeInvitation(
  { db }: Dependencies,
  { projectId, role, companyId, invitedBy }: StoredInvitation,
): Promise<{ subject: string; opening: Block[] }> {
  if (projectId === null || role === null || companyId === null || invitedBy === null) {
    const subject = t("mail.firstAdmin.subject");
    return { subject, opening: [heading(subject), paragraph(t("mail.firstAdmin.text"))] };
  }

  const ledger = openLedger(projectId, projectSource(db, projectId));
  const { name: project } = await ledger.need("project", projectId);
  const { name: inviter } = await ledger.need("member", invitedBy);
  const { name: company } = await ledger.need("company", companyId);
  return {
    subject: t("mail.invitation.subject", { project, inviter }),
    opening: [
      heading(t("mail.invitation.title", { project })),
      paragraph(t("mail.invitation.text", { inviter })),
      facts([
        [t("words.field.role"), t(`words.role.${role}`)],
        [t("words.field.companyId"), company],
      ]),
    ],
  };
}

/** Null when the address has no account, or the link has run out. */
export async function passwordResetMessage(
  dependencies: Dependencies,
  address: string,
  token: string,
): Promise<Message | null> {
  const account = await findAccountByEmail(dependencies.db, address);
  if (!account || !(await isUsableReset(dependencies, token))) return null;

  const letter = layOut({
    subject: t("mail.reset.subject"),
    blocks: [
      heading(t("mail.reset.title")),
      paragraph(t("mail.reset.text", { email: address })),
      button(t("mail.reset.choose"), resetLink(dependencies.settings, token)),
      aside(t("mail.reset.validity", { minutes: RESET_MINUTES })),
    ],
    footer: t("mail.reset.footer"),
  });
  return { ...letter, to: { name: account.name, address } };
}
