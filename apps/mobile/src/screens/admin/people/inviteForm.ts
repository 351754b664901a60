import { LIMITS, readAddresses, t } from "@plumbmark/shared";
import { z } from "zod";
import { listed } from "../../../services/wording";

const MOST_NAMED = 10;

export const inviteFormSchema = z.object({
  addresses: z.string().transform((pasted, context) => {
    const { addresses, unreadable } = readAddresses(pasted);
    if (unreadable.length > 0)
      context.addIssue(t("admin.invite.unreadable", { entries: named(unreadable) }));
    if (addresses.length > LIMITS.listLength)
      context.addIssue(t("rules.field.tooMany", { max: LIMITS.listLength }));
    return addresses;
  }),
});

function named(entries: string[]): string {
  const count = entries.length - MOST_NAMED;
  const quoted = entries.slice(0, MOST_NAMED).map((text) => t("history.quoted", { text }));
  return count > 0 ? `${quoted.join(", ")} ${t("sync.andMore", { count })}` : listed(quoted);
}
