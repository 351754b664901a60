import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import type { Readable } from "node:stream";
import { MEGABYTE, Refusal, t } from "@plumbmark/shared";

/** Writes a stream to a file and gives a digest of it, so that the same bytes get the same name. */
export async function receiveBytes(
  content: Readable,
  path: string,
  maxBytes: number,
): Promise<string> {
  const hash = createHash("sha256");
  let size = 0;

  async function* measured(): AsyncGenerator<Buffer> {
    for await (const chunk of chunksOf(content)) {
      size += chunk.length;
      if (size > maxBytes) {
        throw new Refusal(
          "tooLarge",
          t("server.media.tooLarge", { megabytes: maxBytes / MEGABYTE }),
        );
      }
      hash.update(chunk);
      yield chunk;
    }
  }

  await writeFile(path, measured());
  return hash.digest("hex").slice(0, 32);
}

// A form that ends early is the sender's fault, unlike a disk that is full.
async function* chunksOf(content: Readable): AsyncGenerator<Buffer> {
  try {
    yield* content;
  } catch {
    throw new Refusal("invalid", t("server.media.cutOff"));
  }
}
