import {
  DRAWING_FORMATS,
  type Area,
  type AreaNode,
  type AreaTree,
  type Drawing,
  type DrawingFormat,
} from "@plumbmark/shared";
import type { PickedFile } from "../../../device";
import type { Account } from "../../../services/account";
import { keepPickedFile, splitFileName } from "../../../services/pickedFile";

export interface NewDrawing {
  file: PickedFile;
  name: string;
  areaId: string;
}

/** Makes a drawing of each file and queues the files: all of them, or none. */
export function addDrawings(
  account: Account,
  projectId: string,
  drawings: NewDrawing[],
): Promise<void> {
  return account.edit(projectId, async (editor) => {
    // The rows come first, so that a refusal leaves every file where a second try finds it.
    const files = new Map<string, PickedFile>();
    for (const { file, name, areaId } of drawings) {
      const { id } = await editor.create("drawing", { name, areaId, format: formatByName(file) });
      files.set(id, file);
    }
    for (const [id, file] of files)
      await editor.attachFile("drawing", id, await keepPickedFile(account, "drawing", file));
  });
}

export async function addVersion(
  account: Account,
  drawing: Drawing,
  file: PickedFile,
): Promise<void> {
  const path = await keepPickedFile(account, "drawing", file);
  await account.edit(drawing.projectId, (editor) => editor.attachFile("drawing", drawing.id, path));
}

/** The area that a file's name spells out, if it is one and no other: "A-102_floor-02.pdf". */
export function areaNamedIn(fileName: string, areaTree: AreaTree): string | null {
  const fileWords = wordsOf(splitFileName(fileName).stem);
  const isNamed = ({ name }: Area): boolean => fileWords.includes(wordsOf(name));
  const named = [...areaTree.values()].filter(({ area }) => isNamed(area));
  const namedLevels = ({ path }: AreaNode): number => path.filter(isNamed).length;
  const most = Math.max(...named.map(namedLevels));
  const [best, rival] = named.filter((node) => namedLevels(node) === most);
  return best && !rival ? best.area.id : null;
}

// A word, or a number such as "2.03". A minus counts only after a space: "Level -1".
const WORD = /\p{L}+|(?:^| )-\d+|\d+(?:\.\d+)*/gu;

function wordsOf(name: string): string {
  const words = name.toLowerCase().replaceAll("_", " ").match(WORD) ?? [name];
  return ` ${words.map((word) => word.trim().replace(/^0+(?=\d)/, "")).join(" ")} `;
}

function formatByName({ name }: PickedFile): DrawingFormat | null {
  const extension = splitFileName(name).extension.replace("jpeg", "jpg");
  return DRAWING_FORMATS.find((format) => format === extension) ?? null;
}
