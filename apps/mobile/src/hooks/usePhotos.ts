import type { Photo } from "@plumbmark/shared";
import { copyOf } from "../db/downloads";
import { listHanging } from "../db/rows";
import { findUpload } from "../db/uploads";
import { useDevice } from "../providers/DeviceContext";
import { useProject } from "../providers/ProjectProvider";
import type { LocalPhoto } from "../services/photos/localPhoto";
import { readTray } from "../services/photos/tray";
import { useDownload } from "./useDownload";
import { useLocalQuery } from "./useLocalQuery";

export type AnyPhoto = Photo | LocalPhoto;

/** The photos of a task, checklist, log or walk, oldest first. */
export function usePhotosOf(rootId: string): Photo[] {
  const { project } = useProject();
  return (
    useLocalQuery(["photos", rootId], (db) => listHanging(db, project.id, "photo", [rootId])) ?? []
  );
}

export function useTray(tray: string): LocalPhoto[] | undefined {
  return useLocalQuery(["tray", tray], (db) => readTray(db, tray), { topic: "memos" });
}

/** The best file that the phone has of a photo. The small copy shows until the full one is here. */
export function usePhotoUri(photo: AnyPhoto, size: "small" | "full"): string | undefined {
  const { files } = useDevice();
  const ownPath = useLocalQuery(["photoPath", photo.id], async (db) =>
    "path" in photo ? photo.path : ((await findUpload(db, photo.id))?.path ?? null),
  );
  const remote = ownPath === null && "remoteUrl" in photo ? photo : null;
  const small = useDownload(remote && copyOf(remote, "small"));
  const full = useDownload(remote && size === "full" ? copyOf(remote, "full") : null);
  const path = ownPath ?? full.path ?? small.path;
  return path && files.uriOf(path);
}
