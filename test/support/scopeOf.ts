import { buildAreaTree } from "@plumbmark/shared";
import { findProjectBasics, viewpointOf } from "../../apps/mobile/src/db/projects";
import { PROJECT_ID } from "./builders";
import type { Phone } from "./phone";

/** What the screens of a phone would scope their queries by, on a day. */
export async function scopeOf(phone: Phone, today = "2027-03-01") {
  const basics = await findProjectBasics(phone.db(), PROJECT_ID, phone.account().user.id);
  if (!basics) throw new Error("The project isn't on this phone.");
  return { ...viewpointOf(basics, today), areaTree: buildAreaTree(basics.areas) };
}
