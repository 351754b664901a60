import type { Settings } from "../../settings";

export const INVITATION_DAYS = 7;
export const RESET_MINUTES = 60;

export function invitationLink({ PUBLIC_URL }: Settings, token: string): string {
  return `${PUBLIC_URL}/invite/${token}`;
}

export function resetLink({ PUBLIC_URL }: Settings, token: string): string {
  return `${PUBLIC_URL}/reset/${token}`;
}
