import type { ChecklistItem, Fields } from "@plumbmark/shared";
import type { Building } from "./building";
import { create, daysAgo, move } from "./person";
import { drawnPhoto } from "./photos";
import type { Team } from "./team";
import { randomUUID } from "node:crypto";

const SEALANT = "Sealant is unbroken around the bath";
const SEALANT_NOTE = "Gap along the back edge";

const BATHROOM = {
  name: "Bathroom handover",
  texts: [
    "Tiles are whole and evenly grouted",
    "Shower screen is fixed and tight",
    SEALANT,
    "Floor falls towards the drain",
    "Taps and traps don't leak",
    "Extract fan runs and draws air",
    "Underfloor heating warms up",
    "Door closes and locks",
  ],
};

const SAFETY_ROUND = {
  name: "Weekly safety round",
  texts: [
    "Scaffolds are tagged and complete",
    "Openings and edges are guarded",
    "Escape routes are clear and lit",
    "Fire extinguishers are in place",
    "Cables are off the floor and undamaged",
    "Everyone wears a helmet and boots",
  ],
};

function itemsOf(texts: string[]): ChecklistItem[] {
  return texts.map((text) => ({ id: randomUUID(), text }));
}

/** Two templates, a clean flat's finished checklist, and one under way that has raised a task. */
export async function fillInChecklists(team: Team, building: Building): Promise<void> {
  const template = create("checklistTemplate", {
    name: BATHROOM.name,
    items: itemsOf(BATHROOM.texts),
  });
  await team.admin.push([
    template,
    create("checklistTemplate", { name: SAFETY_ROUND.name, items: itemsOf(SAFETY_ROUND.texts) }),
  ]);

  const [cleanFlat, flawedFlat] = building.flats;
  if (!cleanFlat || !flawedFlat) throw new Error("The demo's checklists need two flats.");
  const start = { templateId: template.entityId, name: BATHROOM.name };
  await passBathroom(team, { ...start, areaId: cleanFlat.areaId, items: itemsOf(BATHROOM.texts) });
  await faultBathroom(team, {
    ...start,
    areaId: flawedFlat.areaId,
    items: itemsOf(BATHROOM.texts),
  });
}

async function passBathroom({ supervisor }: Team, fields: Fields["checklist"]): Promise<void> {
  const checklist = create(
    "checklist",
    { ...fields, answers: fields.items.map(({ id }) => ({ itemId: id, result: "ok" })) },
    daysAgo(2),
  );
  await supervisor.push([
    checklist,
    move(checklist, { from: "inProgress", to: "done" }, daysAgo(1.99)),
  ]);
}

async function faultBathroom(
  { supervisor, companyIds }: Team,
  fields: Fields["checklist"],
): Promise<void> {
  const [tiles = "", screen = "", sealant = ""] = fields.items.map(({ id }) => id);
  const at = daysAgo(1);
  const checklist = create(
    "checklist",
    {
      ...fields,
      answers: [
        { itemId: tiles, result: "ok" },
        { itemId: screen, result: "na" },
        { itemId: sealant, result: "notOk", note: SEALANT_NOTE },
      ],
    },
    at,
  );
  const task = create(
    "task",
    {
      type: "snag",
      title: SEALANT,
      description: SEALANT_NOTE,
      areaId: fields.areaId,
      responsibleCompanyId: companyIds.tiler,
      checklistId: checklist.entityId,
      checklistItemId: sealant,
    },
    at,
  );
  const photos = [
    create("photo", { parentType: "checklistItem", parentId: sealant, takenAt: at }, at),
    create("photo", { parentType: "task", parentId: task.entityId, takenAt: at }, at),
  ];
  await supervisor.push([checklist, task, ...photos]);
  const picture = await drawnPhoto("tiles", { hasFlaw: true });
  for (const photo of photos) await supervisor.upload("photo", photo.entityId, picture);
  await supervisor.push([move(task, { from: "draft", to: "open", moveCount: 0 }, at)]);
}
