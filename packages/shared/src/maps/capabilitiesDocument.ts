import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

/** The parser gives nothing, one element or a list, by how many there are. */
function every<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.preprocess((found) => [found ?? []].flat(), z.array(item)).default([]);
}

const texts = every(
  z.object({ "#text": z.string().default("") }).transform((node) => node["#text"]),
);
/** A title may come in several languages. The first is the provider's own. */
const text = texts.transform(([first]) => first ?? "");
const number = text.transform(Number);

const tileMatrixSchema = z.object({
  Identifier: text,
  ScaleDenominator: number,
  TopLeftCorner: text.transform((corner) => corner.split(/\s+/).map(Number)),
  TileWidth: number,
  TileHeight: number,
});
export type TileMatrix = z.infer<typeof tileMatrixSchema>;

const tileMatrixSetSchema = z.object({
  Identifier: text,
  SupportedCRS: text,
  TileMatrix: every(tileMatrixSchema),
});
export type TileMatrixSet = z.infer<typeof tileMatrixSetSchema>;

const limitsSchema = z.object({ TileMatrixLimits: every(z.object({ TileMatrix: text })) });

const layerSchema = z.object({
  Identifier: text,
  Title: text,
  Format: texts,
  Style: every(z.object({ Identifier: text, isDefault: z.string().optional() })),
  Dimension: every(z.object({ Identifier: text, Default: text, Value: text })),
  TileMatrixSetLink: every(
    z.object({ TileMatrixSet: text, TileMatrixSetLimits: limitsSchema.optional() }),
  ),
  ResourceURL: every(
    z.object({ format: z.string(), resourceType: z.string(), template: z.string() }).partial(),
  ),
});
export type Layer = z.infer<typeof layerSchema>;

const endpointSchema = z.object({
  href: z.string().default(""),
  Constraint: every(z.object({ AllowedValues: z.object({ Value: texts }).optional() })),
});
export type Endpoint = z.infer<typeof endpointSchema>;

const operationSchema = z.object({
  name: z.string().optional(),
  DCP: every(z.object({ HTTP: z.object({ Get: every(endpointSchema) }) })),
});

const capabilitiesSchema = z.object({
  ServiceProvider: z.object({ ProviderName: text }).optional(),
  OperationsMetadata: z.object({ Operation: every(operationSchema) }).optional(),
  Contents: z.object({ Layer: every(layerSchema), TileMatrixSet: every(tileMatrixSetSchema) }),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

const answerSchema = z
  .object({
    Capabilities: capabilitiesSchema,
    ExceptionReport: z.object({ Exception: every(z.object({ ExceptionText: text })) }),
    WMS_Capabilities: z.unknown(),
    WMT_MS_Capabilities: z.unknown(),
  })
  .partial();
export type ServiceAnswer = z.infer<typeof answerSchema>;

/** The parts of a service's answer that we use, under the standard's names. Empty for all else. */
export function parseServiceAnswer(xml: string): ServiceAnswer {
  const parser = new XMLParser({
    removeNSPrefix: true,
    ignoreAttributes: false,
    attributeNamePrefix: "",
    alwaysCreateTextNode: true,
    // An id such as "03" must stay text.
    parseTagValue: false,
    htmlEntities: true,
  });
  try {
    return answerSchema.parse(parser.parse(xml.trim(), true));
  } catch {
    return {};
  }
}
