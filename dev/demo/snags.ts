import {
  dayIn,
  plusDays,
  type MarkupShape,
  type PushItem,
  type TaskStatus,
  type TaskType,
} from "@plumbmark/shared";
import type { Building, Flat } from "./building";
import { inFlat, ROOMS, SHEET, type Room } from "./layout";
import { create, daysAgo, move, type Person } from "./person";
import { drawnPhoto, type Surface } from "./photos";
import { TIME_ZONE, type Team } from "./team";

const TASK_COUNT = 31;

interface Snag {
  text: string;
  trade: keyof Team["companyIds"];
  room: Room;
  surface: Surface;
  type?: TaskType;
}

const SNAGS: Snag[] = [
  { text: "Crack in plaster", trade: "painter", room: "Living room", surface: "wall" },
  { text: "Cracked tile", trade: "tiler", room: "Bathroom", surface: "tiles" },
  { text: "Patchy paint", trade: "painter", room: "Bedroom 1", surface: "wall" },
  { text: "Scratched door", trade: "builder", room: "Hall", surface: "door" },
  { text: "Sealant missing", trade: "tiler", room: "Kitchen", surface: "tiles" },
  { text: "Paint on window frame", trade: "painter", room: "Bedroom 2", surface: "wall" },
  {
    text: "Fire door doesn't close by itself",
    trade: "builder",
    room: "Hall",
    surface: "door",
    type: "safety",
  },
  {
    text: "Floor doesn't fall towards the drain",
    trade: "tiler",
    room: "Bathroom",
    surface: "tiles",
    type: "supervision",
  },
  {
    text: "Worktop delivered damaged",
    trade: "builder",
    room: "Kitchen",
    surface: "door",
    type: "receiving",
  },
];

/** The statuses that each task goes through, in turn. */
const LIVES: TaskStatus[][] = [
  ["open"],
  ["open", "fixed"],
  ["open", "fixed", "closed"],
  ["open"],
  ["open", "fixed", "rejected"],
  ["open"],
  ["open", "fixed", "closed"],
];

const NOTES: Partial<Record<TaskStatus, string>> = {
  fixed: "Made good and cleaned up.",
  rejected: "It still shows in daylight.",
};

const MARKUP: MarkupShape[] = [
  { tool: "circle", centre: [0.5, 0.45], edge: [0.67, 0.45] },
  { tool: "arrow", from: [0.2, 0.8], to: [0.35, 0.62] },
];

interface Finding {
  snag: Snag;
  flat: Flat;
  standardTextId: string;
  life: TaskStatus[];
  /** In days. */
  age: number;
}

/** Standard texts, lists, and tasks in every status with their photos and history. */
export async function recordSnags(team: Team, building: Building): Promise<void> {
  const texts = SNAGS.map(({ text }, index) =>
    create("standardText", { text }, daysAgo(30 - index)),
  );
  await team.admin.push([
    ...texts,
    create("listField", { name: "Room", values: Object.keys(ROOMS) }),
    create("listField", { name: "Severity", values: ["Minor", "Major", "Critical"] }),
  ]);

  for (let index = 0; index < TASK_COUNT; index++) {
    const isLast = index === TASK_COUNT - 1;
    await recordFinding(team, {
      snag: inTurn(SNAGS, index),
      flat: inTurn(building.flats, index),
      standardTextId: inTurn(texts, index).entityId,
      life: isLast ? [] : inTurn(LIVES, index),
      age: 10 - index / 5,
    });
  }
}

function inTurn<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("An empty list has no turns.");
  return item;
}

function newTask(team: Team, { snag, flat, standardTextId, age }: Finding): PushItem {
  const room = ROOMS[snag.room];
  const spot = inFlat(flat.number, {
    x: room.x + room.width * (0.2 + (age % 1) * 0.6),
    y: room.y + room.height * 0.8,
  });
  const fields = {
    type: snag.type ?? "snag",
    title: snag.text,
    description: `${snag.text} in the ${snag.room.toLowerCase()}. Make good before handover.`,
    standardTextId,
    listValues: { Room: snag.room, Severity: snag.type ? "Major" : "Minor" },
    responsibleCompanyId: team.companyIds[snag.trade],
    dueDate: plusDays(dayIn(TIME_ZONE, new Date(daysAgo(age))), 8),
    areaId: flat.areaId,
    drawingId: flat.drawingId,
    drawingVersion: 1,
    pinX: (spot.x - SHEET.x) / SHEET.width,
    pinY: (spot.y - SHEET.y) / SHEET.height,
  };
  return create("task", fields, daysAgo(age));
}

async function recordFinding(team: Team, finding: Finding): Promise<void> {
  const { snag, life, age } = finding;
  const task = newTask(team, finding);
  const fixer = snag.trade === "builder" ? team.supervisor : team[snag.trade];

  async function addPhoto(person: Person, takenAt: string, showsFix: boolean): Promise<void> {
    const markupJson = showsFix ? null : JSON.stringify(MARKUP);
    const photo = create(
      "photo",
      { parentType: "task", parentId: task.entityId, takenAt, markupJson, showsFix },
      takenAt,
    );
    await person.push([photo]);
    await person.upload(
      "photo",
      photo.entityId,
      await drawnPhoto(snag.surface, { hasFlaw: !showsFix }),
    );
  }

  await team.supervisor.push([task]);
  await addPhoto(team.supervisor, task.editedAt, false);
  for (const [moveCount, to] of life.entries()) {
    const at = daysAgo(age - moveCount);
    const mover = to === "fixed" ? fixer : team.supervisor;
    if (to === "fixed") await addPhoto(fixer, at, true);
    await mover.push([
      move(task, { from: life[moveCount - 1] ?? "draft", to, moveCount, note: NOTES[to] }, at),
    ]);
  }
}
