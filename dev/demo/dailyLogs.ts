import { dayIn } from "@plumbmark/shared";
import { create, daysAgo, move } from "./person";
import { drawnPhoto } from "./photos";
import { TIME_ZONE, type Team } from "./team";

/** From yesterday backwards. */
const DAYS = [
  {
    weather: "Cloud, 2 °C",
    builder: 6,
    tiler: 3,
    painter: 4,
    workDone: "Second coat in the flats on Floor 3.\nKitchen worktops fitted on Floor 2.",
  },
  {
    weather: "Sun, Frost, -4 °C",
    builder: 7,
    tiler: 3,
    painter: 4,
    workDone: "Bathrooms grouted on Floor 3. Doors hung on Floor 2.",
  },
  {
    weather: "Snow, Wind",
    builder: 4,
    tiler: 2,
    painter: 0,
    workDone:
      "Crane stood down from 10:00 for wind. Painters couldn't reach the site.\nSnow cleared from the gate and the scaffold.",
  },
  {
    weather: "Snow, -2 °C",
    builder: 8,
    tiler: 4,
    painter: 3,
    workDone: "Wall tiles laid on Floor 3. Stairwell primed.",
  },
  {
    weather: "Cloud, 0 °C",
    builder: 8,
    tiler: 4,
    painter: 2,
    workDone: "Kitchens delivered for Floor 2, with one worktop damaged.",
  },
  {
    weather: "Rain, 3 °C",
    builder: 9,
    tiler: 2,
    painter: 2,
    workDone: "Membranes laid in the bathrooms on Floor 3, and left to cure.",
  },
  {
    weather: "Fog, 1 °C",
    builder: 9,
    tiler: 2,
    painter: 3,
    workDone: "Plasterboard finished on Floor 3. Skirting fitted on Floor 1.",
  },
];

/** A week of the supervisor's logs. Yesterday's is still a draft. */
export async function writeDailyLogs({ supervisor, companyIds }: Team): Promise<void> {
  for (const [index, { weather, workDone, builder, tiler, painter }] of DAYS.entries()) {
    const at = daysAgo(index + 1);
    const workforce = [
      { companyId: companyIds.builder, count: builder },
      { companyId: companyIds.tiler, count: tiler },
      { companyId: companyIds.painter, count: painter },
    ];
    const log = create(
      "dailyLog",
      { date: dayIn(TIME_ZONE, new Date(at)), weather, workforce, workDone },
      at,
    );
    const photo = create(
      "photo",
      { parentType: "dailyLog", parentId: log.entityId, takenAt: at },
      at,
    );
    await supervisor.push([log, photo]);
    await supervisor.upload(
      "photo",
      photo.entityId,
      await drawnPhoto(index % 2 === 0 ? "wall" : "tiles", { hasFlaw: false }),
    );
    if (index > 0) await supervisor.push([move(log, { from: "draft", to: "submitted" }, at)]);
  }
}
