import { invitationSchema, type InvitationRequest } from "@plumbmark/shared";
import type { Account } from "../../../services/account";
import { ApiError } from "../../../services/http";

export interface InvitationOutcome {
  /** The addresses that were not invited. */
  left: string[];
  /** Why, each reason once. */
  reasons: string[];
}

/** Invites one address after another. A refused one doesn't hold up the rest; a lost line does. */
export async function sendInvitations(
  { api, sync }: Account,
  projectId: string,
  addresses: string[],
  offer: Omit<InvitationRequest, "email">,
): Promise<InvitationOutcome> {
  // The company may have been added a moment ago, and the server must know it first.
  await sync.syncNow();
  const left = new Set(addresses);
  const reasons = new Set<string>();
  for (const email of addresses) {
    try {
      await api.post(`/projects/${projectId}/invitations`, { ...offer, email }, invitationSchema);
      left.delete(email);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      reasons.add(error.message);
      if (error.kind !== "refused") break;
    }
  }
  return { left: [...left], reasons: [...reasons] };
}
