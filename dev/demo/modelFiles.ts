import { ifcText, type Box, type BoxElement, type Storey } from "./modelIfc";

const FLOORS = ["Ground floor", "First floor", "Second floor"];
const [WIDTH, DEPTH] = [24, 16];
const STOREY_HEIGHT = 3;
const SLAB = 0.25;
const OUTER_WALL = 0.3;
const INNER_WALL = 0.15;
const ROOM_HEIGHT = STOREY_HEIGHT - SLAB;

type Colour = BoxElement["colour"];
const BRICK: Colour = [0.8, 0.62, 0.5];
const PLASTER: Colour = [0.95, 0.93, 0.89];
const CONCRETE: Colour = [0.7, 0.71, 0.72];
const ROOFING: Colour = [0.42, 0.45, 0.49];
const GLASS: Colour = [0.4, 0.6, 0.75];
const OAK: Colour = [0.62, 0.45, 0.28];

interface Wall {
  name: string;
  runs: "east" | "north";
  /** Its south-west corner, in metres from the building's. */
  from: [number, number];
  length: number;
  /** Metres along the wall: to windows in an outer wall, to doors in an inner one. */
  holes: number[];
}

const OUTER_WALLS: Wall[] = [
  { name: "South wall", runs: "east", from: [0, 0], length: 24, holes: [2, 8, 14, 20] },
  { name: "North wall", runs: "east", from: [0, 15.7], length: 24, holes: [2, 8, 14, 20] },
  { name: "West wall", runs: "north", from: [0, 0.3], length: 15.4, holes: [2.4, 11] },
  { name: "East wall", runs: "north", from: [23.7, 0.3], length: 15.4, holes: [2.4, 11] },
];

const INNER_WALLS: Wall[] = [
  { name: "South corridor wall", runs: "east", from: [0.3, 6.85], length: 23.4, holes: [8, 14.5] },
  { name: "North corridor wall", runs: "east", from: [0.3, 9], length: 23.4, holes: [8, 14.5] },
  { name: "South party wall", runs: "north", from: [11.925, 0.3], length: 6.55, holes: [] },
  { name: "North party wall", runs: "north", from: [11.925, 9.15], length: 6.55, holes: [] },
];

/** A block of flats on three floors, as the text of one IFC file for each discipline. */
export function demoModelFiles(): { architecture: string; structure: string } {
  return {
    architecture: ifcText("Architecture", [...storeys(wallsOn), roof()]),
    structure: ifcText("Structure", storeys(frameOn)),
  };
}

function storeys(elementsOn: (elevation: number) => BoxElement[]): Storey[] {
  return FLOORS.map((name, level) => {
    const elevation = level * STOREY_HEIGHT;
    const elements = elementsOn(elevation).map((element) => ({
      ...element,
      name: `${element.name}, ${name.toLowerCase()}`,
    }));
    return { name, elevation, elements };
  });
}

function wallsOn(elevation: number): BoxElement[] {
  return [
    ...OUTER_WALLS.flatMap((wall) => outerWall(wall, elevation)),
    ...INNER_WALLS.flatMap((wall) => innerWall(wall, elevation)),
  ];
}

function outerWall(wall: Wall, elevation: number): BoxElement[] {
  const sill = elevation + 0.8;
  const body = inWall(wall, {
    corner: [0, 0, elevation],
    size: [wall.length, OUTER_WALL, STOREY_HEIGHT],
  });
  const openings = wall.holes.map((along) =>
    inWall(wall, { corner: [along, -0.1, sill], size: [2, 0.5, 1.5] }),
  );
  const windows = wall.holes.map((along, index): BoxElement => ({
    ifcClass: "WINDOW",
    name: `${wall.name} window ${index + 1}`,
    colour: GLASS,
    transparency: 0.3,
    ...inWall(wall, { corner: [along, 0.12, sill], size: [2, 0.06, 1.5] }),
  }));
  return [{ ifcClass: "WALL", name: wall.name, colour: BRICK, openings, ...body }, ...windows];
}

function innerWall(wall: Wall, elevation: number): BoxElement[] {
  const body = inWall(wall, {
    corner: [0, 0, elevation],
    size: [wall.length, INNER_WALL, ROOM_HEIGHT],
  });
  const openings = wall.holes.map((along) =>
    inWall(wall, { corner: [along, -0.1, elevation], size: [0.9, 0.35, 2.1] }),
  );
  const doors = wall.holes.map((along, index): BoxElement => ({
    ifcClass: "DOOR",
    name: `${wall.name} door ${index + 1}`,
    colour: OAK,
    ...inWall(wall, { corner: [along, 0.05, elevation], size: [0.9, 0.05, 2.1] }),
  }));
  return [{ ifcClass: "WALL", name: wall.name, colour: PLASTER, openings, ...body }, ...doors];
}

/** Places a box that is measured along, through and up a wall. */
function inWall({ runs, from: [east, north] }: Wall, { corner, size }: Box): Box {
  const [along, through, up] = corner;
  const [length, thickness, height] = size;
  if (runs === "east") return { corner: [east + along, north + through, up], size };
  return { corner: [east + through, north + along, up], size: [thickness, length, height] };
}

function frameOn(elevation: number): BoxElement[] {
  const columns = [0.4, 5.85, 11.85, 17.85, 23.3].flatMap((east, line) =>
    [0.4, 6.5, 9.2, 15.3].map((north, row): BoxElement => ({
      ifcClass: "COLUMN",
      name: `Column ${"ABCDE".charAt(line)}${row + 1}`,
      colour: CONCRETE,
      corner: [east, north, elevation],
      size: [0.3, 0.3, ROOM_HEIGHT],
    })),
  );
  return [slab("Floor slab", elevation, CONCRETE), ...columns];
}

function roof(): Storey {
  const elevation = FLOORS.length * STOREY_HEIGHT;
  return { name: "Roof level", elevation, elements: [slab("Roof", elevation, ROOFING)] };
}

function slab(name: string, top: number, colour: Colour): BoxElement {
  return {
    ifcClass: "SLAB",
    name,
    colour,
    corner: [OUTER_WALL, OUTER_WALL, top - SLAB],
    size: [WIDTH - 2 * OUTER_WALL, DEPTH - 2 * OUTER_WALL, SLAB],
  };
}
