import { floorPlan } from "./floorPlan";
import { GEOREF } from "./ground";
import { FLATS, flatName, FLOORS } from "./layout";
import { create, type Person } from "./person";

export interface Flat {
  /** Its place on the floor, from 1 to 4. */
  number: number;
  areaId: string;
  drawingId: string;
}

export interface Building {
  areaId: string;
  flats: Flat[];
}

/** Three floors with a plan and four flats each. */
export async function raiseBuilding(admin: Person): Promise<Building> {
  const building = create("area", { kind: "building", name: "Building A" });
  await admin.push([building]);

  const flats: Flat[] = [];
  for (const storey of FLOORS) {
    const name = `Floor ${storey}`;
    const floor = create("area", {
      kind: "floor",
      name,
      parentId: building.entityId,
      sort: storey,
    });
    const drawing = create("drawing", { name, areaId: floor.entityId, georef: GEOREF });
    await admin.push([floor, drawing]);
    await admin.upload("drawing", drawing.entityId, await floorPlan(storey));

    for (const number of FLATS) {
      const flat = create("area", {
        kind: "inspectionArea",
        name: flatName(storey, number),
        parentId: floor.entityId,
        sort: number,
      });
      await admin.push([flat]);
      flats.push({ number, areaId: flat.entityId, drawingId: drawing.entityId });
    }
  }
  return { areaId: building.entityId, flats };
}
