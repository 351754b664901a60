import { files } from "./files";

// jest-expo backs expo-file-system with a file system in memory.
const read = (path) => files.readText(files.uriOf(path));

afterEach(() => files.removeFolder("site"));

test("a path lies under the documents folder, whatever signs it holds", () => {
  expect(files.uriOf("site/Flat #2.pdf")).toBe("file:///mock/document/site/Flat%20%232.pdf");
});

test("writing makes the missing folders", async () => {
  await files.write("site/a/b/note.txt", "Crack");

  expect(await read("site/a/b/note.txt")).toBe("Crack");
});

test("bytes are read back as base64", async () => {
  await files.write("site/tile", new Uint8Array([255, 216, 255]));

  expect(await files.readBase64(files.uriOf("site/tile"))).toBe("/9j/");
});

test.each(["copy", "move"])("%s replaces the file that is there", async (relocate) => {
  await files.write("site/new.txt", "new");
  await files.write("site/old.txt", "old");

  await files[relocate](files.uriOf("site/new.txt"), "site/old.txt");

  expect(await read("site/old.txt")).toBe("new");
});

test("a moved file leaves its old place", async () => {
  await files.write("site/photo.part", "photo");

  await files.move(files.uriOf("site/photo.part"), "site/photos/photo.jpg");

  expect(await files.exists("site/photo.part")).toBe(false);
});

test("removing a missing file is no error", async () => {
  await expect(files.remove(files.uriOf("site/none.jpg"))).resolves.toBeUndefined();
});

test("removing a folder takes all that is in it", async () => {
  await files.write("site/tiles/0/0.png", "tile");

  await files.removeFolder("site/tiles");

  expect(await files.exists("site/tiles/0/0.png")).toBe(false);
});

test.each([
  [2, [1, 2]],
  [9, [1, 2, 3]],
])("the first %i bytes of a file of three are %j", async (length, start) => {
  await files.write("site/model", Uint8Array.of(1, 2, 3));

  expect([...(await files.readStart(files.uriOf("site/model"), length))]).toEqual(start);
});
