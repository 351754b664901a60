import multipart, { type MultipartFile } from "@fastify/multipart";
import {
  parseOrRefuse,
  Refusal,
  t,
  uploadFieldsSchema,
  uploadResponseSchema,
  type UploadFields,
} from "@plumbmark/shared";
import type { Dependencies } from "../dependencies";
import type { Api } from "../http/api";
import { fileLocationSchema } from "../services/media/fileAddress";
import { contentTypeOf } from "../services/media/fileTypes";
import { openFile } from "../services/media/openFile";
import { receiveUpload } from "../services/media/receiveUpload";

export async function mediaRoutes(app: Api, dependencies: Dependencies): Promise<void> {
  // The size limit depends on the form's entity, so receiveUpload holds it.
  await app.register(multipart, {
    limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post(
    "/media",
    {
      schema: {
        description: t("server.uploadDescription"),
        response: { 200: uploadResponseSchema },
      },
    },
    async (request) => {
      const part = await request.file().catch(() => undefined);
      if (!part) throw new Refusal("invalid", t("server.media.noFile"));
      return {
        remoteUrl: await receiveUpload(dependencies, request.userId, fieldsBefore(part), part.file),
      };
    },
  );

  app.get(
    "/media/:projectId/:entity/:entityId/:name",
    { schema: { params: fileLocationSchema } },
    async ({ userId, params }, reply) => {
      const { size, content } = await openFile(dependencies, userId, params);
      return reply
        .type(contentTypeOf(params.name))
        .headers({ "content-length": size, "cache-control": "no-store" })
        .send(content);
    },
  );
}

function fieldsBefore(file: MultipartFile): UploadFields {
  const values = Object.values(file.fields)
    .flat()
    .flatMap((part) => (part?.type === "field" ? [[part.fieldname, part.value]] : []));
  return parseOrRefuse(uploadFieldsSchema, Object.fromEntries(values));
}
