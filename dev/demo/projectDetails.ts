import { dayIn, plusDays } from "@plumbmark/shared";
import sharp from "sharp";
import { PROJECT_ID, update } from "./person";
import { TIME_ZONE, type Team } from "./team";

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="320" fill="#0f766e">
  <path d="M90 210V110l80-60 80 60v100zM270 210V70h120v140z"/>
  <path d="M40 260q50-30 100 0t100 0 100 0 100 0" fill="none" stroke="#0f766e" stroke-width="20" stroke-linecap="round"/>
</svg>`;

/** A handover seven weeks off, and a logo for the reports. */
export async function completeDetails({ admin }: Team): Promise<void> {
  const handoverDate = plusDays(dayIn(TIME_ZONE, new Date()), 50);
  await admin.push([
    update("project", PROJECT_ID, { handoverDate: { from: null, to: handoverDate } }),
  ]);
  await admin.upload("project", PROJECT_ID, await sharp(Buffer.from(LOGO)).png().toBuffer());
}
