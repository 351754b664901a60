import { modelPageHtml, modelScript, type PageDiscipline } from "@plumbmark/model-viewer";
import type { Discipline } from "@plumbmark/shared";
import { z } from "zod";
import { fileOf } from "../../db/downloads";
import { readMemo, writeMemo } from "../../db/memos";
import type { Account } from "../account";
import { ApiError } from "../http";

export interface ModelPage {
  pagePath: string;
  /** Those that lie beside the page, ready to be shown. */
  disciplines: PageDiscipline[];
  /** Those that couldn't be downloaded. */
  missing: Discipline[];
}

function pathOf({ folder }: Account, file: string): string {
  return `${folder}/models/${file}`;
}

/** Puts the viewer's page in a folder with the models, so that it opens with no network. */
export async function prepareModelPage(account: Account, wanted: Discipline[]): Promise<ModelPage> {
  const page: ModelPage = {
    pagePath: pathOf(account, "viewer.html"),
    disciplines: [],
    missing: [],
  };
  await account.device.files.write(page.pagePath, modelPageHtml);

  // One at a time, since each passes through memory whole.
  for (const discipline of wanted) {
    try {
      page.disciplines.push(await placeBesidePage(account, discipline));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      page.missing.push(discipline);
    }
  }
  return page;
}

async function placeBesidePage(
  account: Account,
  { drawingId, modelUrl, name, origin }: Discipline,
): Promise<PageDiscipline> {
  const { db } = account.database;
  const { files } = account.device;
  const scriptFile = `${drawingId}.js`;
  const sourceMemo = { key: `modelScript/${drawingId}`, schema: z.string() };
  const download = fileOf(drawingId, modelUrl, name);

  if (download && (await readMemo(db, sourceMemo)) !== modelUrl) {
    const glbPath = await account.sync.transfers.downloader.fetch(download);
    const glb = await files.readBase64(files.uriOf(glbPath));
    await files.write(pathOf(account, scriptFile), modelScript(glb));
    await writeMemo(db, sourceMemo, modelUrl);
  }
  return { id: drawingId, scriptFile, origin };
}
