import { Matrix4 } from "three";
import { linesOfClass, type IfcFile } from "./ifcFile";
import { webIfc } from "./webIfc";

type Attribute<Value> = { value: Value } | null | undefined;

interface Unit {
  UnitType: Attribute<string>;
  Prefix: Attribute<string>;
  ConversionFactor?: { ValueComponent: { value: number }; UnitComponent: Unit };
}

interface MapConversion {
  TargetCRS: { MapUnit?: Unit | null } | null;
  Eastings: Attribute<number>;
  Northings: Attribute<number>;
  OrthogonalHeight: Attribute<number>;
  XAxisAbscissa: Attribute<number>;
  XAxisOrdinate: Attribute<number>;
  Scale: Attribute<number>;
}

const PREFIX_FACTORS: Record<string, number> = { MILLI: 0.001, CENTI: 0.01, DECI: 0.1, KILO: 1000 };

/** From the model's own metres to the map's, both with y up. web-ifc doesn't apply this. */
export function readMapConversion(ifc: IfcFile): Matrix4 {
  const conversion = firstOfClass<MapConversion>(ifc, webIfc.IFCMAPCONVERSION);
  if (!conversion) return new Matrix4();

  const units = firstOfClass<{ Units: Unit[] }>(ifc, webIfc.IFCUNITASSIGNMENT)?.Units;
  const modelUnit = units?.find((unit) => unit.UnitType?.value === "LENGTHUNIT");
  const mapMetres = metresIn(conversion.TargetCRS?.MapUnit ?? modelUnit);
  const scale = gridScale(conversion.Scale?.value ?? 1, mapMetres / metresIn(modelUnit));
  const turn = Math.atan2(
    conversion.XAxisOrdinate?.value ?? 0,
    conversion.XAxisAbscissa?.value ?? 1,
  );
  const east = (conversion.Eastings?.value ?? 0) * mapMetres;
  const north = (conversion.Northings?.value ?? 0) * mapMetres;
  const height = (conversion.OrthogonalHeight?.value ?? 0) * mapMetres;

  return new Matrix4()
    .makeTranslation(east, height, -north)
    .multiply(new Matrix4().makeRotationY(turn))
    .multiply(new Matrix4().makeScale(scale, scale, scale));
}

function firstOfClass<Line>(ifc: IfcFile, ifcClass: number): Line | undefined {
  const [line] = linesOfClass(ifc, ifcClass);
  return line === undefined ? undefined : ifc.api.GetLine(ifc.modelId, line, true);
}

function metresIn(unit: Unit | undefined): number {
  if (unit?.ConversionFactor) {
    const { ValueComponent, UnitComponent } = unit.ConversionFactor;
    return ValueComponent.value * metresIn(UnitComponent);
  }
  return PREFIX_FACTORS[unit?.Prefix?.value ?? ""] ?? 1;
}

/** Exporters disagree on whether Scale includes the change of unit. A map grid's own is near 1. */
function gridScale(statedScale: number, unitRatio: number): number {
  return [statedScale * unitRatio, statedScale].find((scale) => Math.abs(scale - 1) < 0.01) ?? 1;
}
