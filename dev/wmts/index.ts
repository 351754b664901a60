import Fastify from "fastify";
import { z } from "zod";
import { capabilitiesXml } from "./capabilities";
import { ZOOMS } from "./grid";
import { drawTile, LAYERS } from "./harbour";

export interface WmtsService {
  /** The address that an admin pastes. */
  url: string;
  stop(): Promise<void>;
}

const index = z.coerce.number().int().min(0);
const tileRequest = z.object({
  name: z.string(),
  zoom: index.refine((zoom) => ZOOMS.includes(zoom)),
  row: index,
  column: index,
});

/** A WMTS service with two drawn layers around the demo's site. Port 0 is any free one. */
export async function startWmts({ host = "127.0.0.1", port = 0 } = {}): Promise<WmtsService> {
  const app = Fastify({ forceCloseConnections: true });
  const serviceUrl = (): string => `${app.listeningOrigin}/wmts`;

  app.get("/wmts", (_request, reply) =>
    reply
      .type("application/xml")
      // The preview asks from another origin.
      .header("access-control-allow-origin", "*")
      .send(capabilitiesXml(serviceUrl())),
  );

  app.get("/wmts/:name/:zoom/:row/:column.png", async (request, reply) => {
    const { data: tile } = tileRequest.safeParse(request.params);
    const layer = LAYERS.find(({ name }) => name === tile?.name);
    if (!tile || !layer) return reply.code(404).send();
    return reply.type("image/png").send(await drawTile(layer.picture, tile));
  });

  await app.listen({ host, port });
  return { url: serviceUrl(), stop: () => app.close() };
}
