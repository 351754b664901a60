import { createHash } from "node:crypto";

const GLOBAL_ID_DIGITS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$";

/** Metres east, north and up. */
type Triple = [number, number, number];

export interface Box {
  corner: Triple;
  size: Triple;
}

export interface BoxElement extends Box {
  ifcClass: "WALL" | "SLAB" | "COLUMN" | "BEAM" | "WINDOW" | "DOOR";
  /** Unique in its model: the GlobalId is made from it. */
  name: string;
  /** Red, green and blue, each 0 to 1. */
  colour: Triple;
  transparency?: number;
  openings?: Box[];
}

export interface Storey {
  name: string;
  elevation: number;
  elements: BoxElement[];
}

/** Writes an entity as the file's next line, and gives the reference to it. */
type Add = (entity: string) => string;

/** The text of an IFC 4 file, in metres, whose elements are all boxes. */
export function ifcText(title: string, storeys: Storey[]): string {
  const lines: string[] = [];
  const add: Add = (entity) => `#${lines.push(`#${lines.length + 1}=${entity};`)}`;

  const context = add(
    `IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-5,${addAxes(add, [0, 0, 0])},$)`,
  );
  const units = add(`IFCUNITASSIGNMENT((${add("IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.)")}))`);
  const project = add(`IFCPROJECT(${named(title)},$,$,$,(${context}),${units})`);
  const building = add(`IFCBUILDING(${named(`${title} building`)},$,$,$,$,.ELEMENT.,$,$,$)`);
  const floors = storeys.map((storey) => addStorey(add, context, storey));
  add(`IFCRELAGGREGATES(${named(`${title} buildings`)},${project},(${building}))`);
  add(`IFCRELAGGREGATES(${named(`${title} floors`)},${building},(${floors.join()}))`);

  return [
    "ISO-10303-21;",
    "HEADER;",
    "FILE_DESCRIPTION(('ViewDefinition [DesignTransferView]'),'2;1');",
    `FILE_NAME('${title}','2027-01-04T08:00:00',(''),(''),'Plumbmark','Plumbmark','');`,
    "FILE_SCHEMA(('IFC4'));",
    "ENDSEC;",
    "DATA;",
    ...lines,
    "ENDSEC;",
    "END-ISO-10303-21;\n",
  ].join("\n");
}

/** The same name always gives the same GlobalId, so a demo task can point at an element. */
export function globalIdOf(name: string): string {
  const bytes = [...createHash("sha256").update(name).digest().subarray(0, 22)];
  return bytes.map((byte, place) => GLOBAL_ID_DIGITS[byte % (place === 0 ? 4 : 64)]).join("");
}

function addStorey(add: Add, context: string, { name, elevation, elements }: Storey): string {
  const storey = add(`IFCBUILDINGSTOREY(${named(name)},$,$,$,$,.ELEMENT.,${reals([elevation])})`);
  const contents = elements.map((element) => addElement(add, context, element));
  add(
    `IFCRELCONTAINEDINSPATIALSTRUCTURE(${named(`${name} contents`)},(${contents.join()}),${storey})`,
  );
  return storey;
}

function addElement(add: Add, context: string, element: BoxElement): string {
  const { ifcClass, name, openings = [] } = element;
  const solid = addSolid(add, element);
  addColour(add, solid, element);
  const unset = ifcClass === "WINDOW" || ifcClass === "DOOR" ? "$,$,$,$,$,$" : "$,$";
  const product = add(
    `IFC${ifcClass}(${named(name)},$,${addBody(add, context, element, solid)},${unset})`,
  );

  openings.forEach((box, index) => {
    const body = addBody(add, context, box, addSolid(add, box));
    const opening = add(`IFCOPENINGELEMENT(${named(`${name} opening ${index}`)},$,${body},$,$)`);
    add(`IFCRELVOIDSELEMENT(${named(`${name} void ${index}`)},${product},${opening})`);
  });
  return product;
}

function addSolid(add: Add, { size: [width, depth, height] }: Box): string {
  const profile = add(`IFCRECTANGLEPROFILEDEF(.AREA.,$,$,${reals([width, depth])})`);
  const centre = addAxes(add, [width / 2, depth / 2, 0]);
  const up = add("IFCDIRECTION((0.,0.,1.))");
  return add(`IFCEXTRUDEDAREASOLID(${profile},${centre},${up},${reals([height])})`);
}

/** Gives a product's placement and representation attributes. */
function addBody(add: Add, context: string, { corner }: Box, solid: string): string {
  const placement = add(`IFCLOCALPLACEMENT($,${addAxes(add, corner)})`);
  const body = add(`IFCSHAPEREPRESENTATION(${context},'Body','SweptSolid',(${solid}))`);
  return `${placement},${add(`IFCPRODUCTDEFINITIONSHAPE($,$,(${body}))`)}`;
}

function addColour(add: Add, solid: string, { colour, transparency = 0 }: BoxElement): void {
  const rgb = add(`IFCCOLOURRGB($,${reals(colour)})`);
  const shading = add(`IFCSURFACESTYLESHADING(${rgb},${reals([transparency])})`);
  const style = add(`IFCSURFACESTYLE($,.BOTH.,(${shading}))`);
  add(`IFCSTYLEDITEM(${solid},(${style}),$)`);
}

function addAxes(add: Add, origin: Triple): string {
  const point = add(`IFCCARTESIANPOINT((${reals(origin)}))`);
  return add(`IFCAXIS2PLACEMENT3D(${point},$,$)`);
}

/** The four attributes that every named IFC entity starts with. */
function named(name: string): string {
  return `'${globalIdOf(name)}',$,'${name}',$`;
}

function reals(values: number[]): string {
  return values.map((value) => value.toFixed(3)).join();
}
