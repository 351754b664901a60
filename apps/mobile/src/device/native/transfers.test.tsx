import { File, UploadType } from "expo-file-system";
import { transfers } from "./transfers";

const upload = jest.spyOn(File.prototype, "upload");
const download = jest.spyOn(File, "downloadFileAsync");

function aTransfer() {
  return {
    url: "https://api.test/media",
    headers: { authorization: "Bearer abc" },
    path: "photos/a.jpg",
    fields: { id: "p1" },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

test("an upload is a multipart form in a foreground session", async () => {
  const transfer = aTransfer();
  upload.mockResolvedValue({ status: 200, body: "" });

  await transfers.upload(transfer);

  expect(upload.mock.lastCall).toMatchObject([
    "https://api.test/media",
    {
      uploadType: UploadType.MULTIPART,
      sessionType: "foreground",
      fieldName: "file",
      parameters: { id: "p1" },
      headers: { authorization: "Bearer abc" },
      signal: transfer.signal,
    },
  ]);
});

test("a refused upload gives the server's answer", async () => {
  upload.mockResolvedValue({ status: 413, body: "Too large", headers: {} });

  expect(await transfers.upload(aTransfer())).toEqual({ status: 413, body: "Too large" });
});

test("an upload's progress is a fraction", async () => {
  const transfer = aTransfer();
  upload.mockResolvedValue({ status: 200, body: "" });
  await transfers.upload(transfer);

  upload.mock.lastCall[1].onProgress({ bytesSent: 100, totalBytes: 400 });

  expect(transfer.onProgress).toHaveBeenCalledWith(0.25);
});

test("a download of unknown length still shows that bytes move", async () => {
  const transfer = aTransfer();
  download.mockImplementation(async (_url, _file, { onProgress }) =>
    onProgress({ bytesWritten: 100, totalBytes: -1 }),
  );

  await transfers.download(transfer);

  expect(transfer.onProgress).toHaveBeenCalledWith(0);
});

test("a download may replace the file of an earlier attempt", async () => {
  download.mockResolvedValue();

  await transfers.download(aTransfer());

  expect(download.mock.lastCall[2].idempotent).toBe(true);
});

test.each([
  ["iOS", "Unable to download a file: response has status 401"],
  ["Android", "Unable to download a file: response has status: 401"],
])("a download refused on %s gives its status", async (_platform, message) => {
  download.mockRejectedValue(new Error(message));

  expect(await transfers.download(aTransfer())).toEqual({ status: 401 });
});

test("a download that fills the disk throws", async () => {
  download.mockRejectedValue(new Error("ENOSPC (No space left on device)"));

  await expect(transfers.download(aTransfer())).rejects.toThrow("ENOSPC");
});
