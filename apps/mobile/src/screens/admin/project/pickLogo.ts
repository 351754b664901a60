import { Refusal, t } from "@plumbmark/shared";
import type { Device, JpegOptions } from "../../../device";
import type { Account } from "../../../services/account";
import { shrinkTo } from "../../../services/photos/localPhoto";
import { keepPickedFile, splitFileName } from "../../../services/pickedFile";

const PICTURE_EXTENSIONS = ["png", "jpg", "jpeg", "webp"];
const JPEG_OPTIONS: JpegOptions = { resize: shrinkTo(1024), quality: 0.9 };

/** Asks for a picture, and gives its path under the account's folder. Null when cancelled. */
export type PickLogo = (account: Account, device: Device) => Promise<string | null>;

export async function logoFromFiles(
  account: Account,
  { documents }: Device,
): Promise<string | null> {
  const [file] = await documents.pick({ multiple: false });
  if (!file) return null;
  const { extension } = splitFileName(file.name);
  if (extension !== "" && !PICTURE_EXTENSIONS.includes(extension))
    throw new Refusal("unreadableFile", t("admin.logo.notPicture", { name: file.name }));
  return keepPickedFile(account, "project", file);
}

export async function logoFromGallery(
  account: Account,
  { camera, images, files }: Device,
): Promise<string | null> {
  const [picked] = await camera.pickFromGallery({ multiple: false });
  if (!picked) return null;
  // A PNG keeps its transparent ground. Anything else may be HEIC, which the server can't read.
  const isPng = splitFileName(picked.uri).extension === "png";
  const { uri } = isPng ? picked : await images.toJpeg(picked.uri, JPEG_OPTIONS);
  const { length: size } = await files.readBytes(uri);
  return keepPickedFile(account, "project", { uri, size, name: isPng ? "logo.png" : "logo.jpg" });
}
