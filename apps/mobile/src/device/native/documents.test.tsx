import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { documents } from "./documents";
import { files } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///a.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync");

test("a picked file whose provider gives no size is measured", async () => {
  await files.write("picked", "AC1032");
  const uri = files.uriOf("picked");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "Plan.dwg" }] });

  expect(await documents.pick({ multiple: false })).toEqual([{ uri, name: "Plan.dwg", size: 6 }]);
});

test("a cancelled picker gives no file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pick({ multiple: true })).toEqual([]);
});

test("a report is printed on A4", async () => {
  await documents.printPdf("<h1>Snags</h1>", 36);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test("a report is printed in its own text size, whatever the phone's", async () => {
  await documents.printPdf("<h1>Snags</h1>", 36);

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

test("the margin is given in the way that the platform reads", async () => {
  await documents.printPdf("<h1>Snags</h1>", 36);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { html: "<h1>Snags</h1>", margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { html: "<h1>Snags</h1><style>@page { margin: 36pt }</style>" },
    }),
  );
});

test("the share sheet is told that the file is a PDF", async () => {
  await documents.sharePdf("reports/Snags.pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///mock/document/reports/Snags.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("a saved report goes beside an earlier one of the same name", async () => {
  const folder = new Directory(Paths.document, "chosen");
  await files.write("chosen/Snags.pdf", "earlier");
  await files.write("reports/Snags.pdf", "later");
  pickDirectory.mockResolvedValue(folder);

  await documents.savePdfs(["reports/Snags.pdf"]);

  expect(folder.list().map((file) => [file.name, file.textSync()])).toEqual([
    ["Snags.pdf", "earlier"],
    ["Snags-2.pdf", "later"],
  ]);
});

test.each([
  ["iOS", "File picking was cancelled by the user"],
  ["Android", "The file picker was cancelled by the user"],
])("cancelling the folder picker on %s saves nothing", async (_platform, message) => {
  pickDirectory.mockRejectedValue(new Error(message));

  expect(await documents.savePdfs(["reports/Snags.pdf"])).toBe(false);
});

test("a folder picker that fails is an error", async () => {
  pickDirectory.mockRejectedValue(new Error("No activity found"));

  await expect(documents.savePdfs(["reports/Snags.pdf"])).rejects.toThrow("No activity found");
});
