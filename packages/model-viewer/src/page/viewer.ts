import { Box3, BufferGeometry, Group, MathUtils, Mesh } from "three";
import type { PageCommand, PageDiscipline } from "../messages";
import { tellApp } from "./bridge";
import { elementWithId, firstElementAlong, geometryOf, type FoundElement } from "./elements";
import { loadDiscipline, type Discipline } from "./loadDiscipline";
import { MATERIALS } from "./look";
import { directionFromOutside, FROM_SOUTH_EAST, siteExtent } from "./site";
import type { Stage } from "./stage";

/** Holds what is shown, cut and selected. Gives the function that carries out a command. */
export function createViewer(stage: Stage): (command: PageCommand) => Promise<void> {
  const loadedByFile = new Map<string, Discipline>();
  const models = new Group();
  const highlights = [MATERIALS.highlight, MATERIALS.highlightBehind].map(
    (material) => new Mesh(new BufferGeometry(), material),
  );
  let shown: Discipline[] = [];
  let site = new Box3();
  let cutFraction = 1;
  let selected: FoundElement | null = null;

  async function show(wanted: PageDiscipline[]): Promise<void> {
    for (const discipline of wanted) await loadOnce(discipline);
    shown = wanted.flatMap(({ scriptFile }) => loadedByFile.get(scriptFile) ?? []);
    models.clear();
    for (const { group } of shown) models.add(group);
    if (selected && !shown.includes(selected.discipline)) select(null);

    const earlierSite = site;
    if (shown[0]) site = siteExtent(shown[0], [...loadedByFile.values()]);
    if (shown[0] && !site.intersectsBox(earlierSite)) stage.frame(site, FROM_SOUTH_EAST);
    tellApp({ type: "loaded" });
  }

  async function loadOnce(discipline: PageDiscipline): Promise<void> {
    if (loadedByFile.has(discipline.scriptFile)) return;
    try {
      loadedByFile.set(discipline.scriptFile, await loadDiscipline(discipline));
    } catch (error) {
      console.error(error);
      tellApp({ type: "failed", disciplineId: discipline.id });
    }
  }

  function cutMetres(): number {
    const isCut = cutFraction < 1 && !site.isEmpty();
    return isCut ? MathUtils.lerp(site.min.y, site.max.y, cutFraction) : Infinity;
  }

  function select(found: FoundElement | null): void {
    selected = found;
    const geometry = found ? geometryOf(found) : new BufferGeometry();
    for (const highlight of highlights) {
      highlight.removeFromParent().geometry.dispose();
      highlight.geometry = geometry;
      found?.discipline.group.add(highlight);
    }
    const element = found?.discipline.elements[found.index];
    tellApp({
      type: "selected",
      element: element ? { ...element, disciplineId: found.discipline.id } : null,
    });
  }

  function goTo(globalId: string | null): void {
    select(globalId === null ? null : elementWithId(shown, globalId));
    if (!selected) return;
    const box = highlights.reduce((all, highlight) => all.expandByObject(highlight), new Box3());
    stage.frame(box, directionFromOutside(box, site));
  }

  stage.scene.add(models);
  stage.onTap((ray) => {
    select(firstElementAlong(shown, ray, cutMetres()));
    stage.redraw();
  });

  return async (command) => {
    if (command.type === "show") await show(command.disciplines);
    if (command.type === "cut") cutFraction = command.height;
    if (command.type === "select") goTo(command.globalId);
    stage.cutAbove(cutMetres());
    stage.redraw();
  };
}
