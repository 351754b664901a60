import { File, UploadType } from "expo-file-system";
import type { Transfers } from "../network";
import { fileAt, writableFileAt } from "./files";

/** A refused download gives its status only in the error's text, with a colon on Android. */
const REFUSAL = /response has status:? (\d{3})/;

/** The total is -1 when the server doesn't say. */
function fractionOf(done: number, total: number): number {
  return total > 0 ? done / total : 0;
}

export const transfers: Transfers = {
  async upload({ url, headers, path, fields, signal, onProgress }) {
    const { status, body } = await fileAt(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      // A background session waits for a connection instead of failing.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(fractionOf(bytesSent, totalBytes)),
    });
    return { status, body };
  },

  async download({ url, headers, path, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, writableFileAt(path), {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(fractionOf(bytesWritten, totalBytes)),
      });
      return { status: 200 };
    } catch (error) {
      const status = REFUSAL.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
};
