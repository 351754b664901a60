import {
  ACadVersion,
  BlockRecord,
  CadDocument,
  DwgWriter,
  type Entity,
  Insert,
  Line,
  XYZ,
} from "@node-projects/acad-ts";

export function at(x: number, y: number): XYZ {
  return new XYZ(x, y, 0);
}

export function aLine(from: XYZ, to: XYZ, fields: Partial<Line> = {}): Line {
  return Object.assign(new Line(from, to), fields);
}

export function aBlock(name: string, entities: Entity[]): BlockRecord {
  const block = new BlockRecord(name);
  for (const entity of entities) block.entities.add(entity);
  return block;
}

export function anInsert(block: BlockRecord, fields: Partial<Insert> = {}): Insert {
  return Object.assign(new Insert(), { block, ...fields });
}

export function aDwg(
  modelSpace: Entity[],
  { paperSpace = [] as Entity[], version = ACadVersion.AC1032 } = {},
): Buffer {
  const document = new CadDocument();
  document.header.version = version;
  for (const entity of modelSpace) document.modelSpace.entities.add(entity);
  for (const entity of paperSpace) document.paperSpace.entities.add(entity);
  return Buffer.from(DwgWriter.writeToBuffer(document));
}
