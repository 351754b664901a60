import { Box3, Vector3 } from "three";
import type { Discipline } from "./loadDiscipline";

/** A discipline further off than this was exported on other coordinates. */
const SAME_SITE_METRES = 2_000;
const RISE = 0.75;

export const FROM_SOUTH_EAST = new Vector3(0.55, RISE, 0.85);

/** The box around a discipline and its neighbours. With a far-off one, all would be specks. */
export function siteExtent(discipline: Discipline, all: Discipline[]): Box3 {
  const surroundings = discipline.extent.clone().expandByScalar(SAME_SITE_METRES);
  return all
    .filter(({ extent }) => extent.intersectsBox(surroundings))
    .reduce((site, { extent }) => site.union(extent), new Box3());
}

/** From the element's own side of the site, where the least stands in front of it. */
export function directionFromOutside(element: Box3, site: Box3): Vector3 {
  const outwards = element.getCenter(new Vector3()).sub(site.getCenter(new Vector3()));
  return outwards.add(FROM_SOUTH_EAST).setY(0).normalize().setY(RISE);
}
