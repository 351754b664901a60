import { field, type LatLng } from "@plumbmark/shared";
import { isValid, parseISO } from "date-fns";

type Exif = Record<string, unknown>;

/** EXIF writes "2027:01:07 09:41:00", in the phone's own zone unless it adds an offset. */
export function readTakenAt({ DateTimeOriginal, OffsetTimeOriginal = "" }: Exif): string | null {
  const written = `${DateTimeOriginal}${OffsetTimeOriginal}`;
  const takenAt = parseISO(written.replace(/^(\d{4}):(\d{2}):(\d{2}) /, "$1-$2-$3T"));
  return isValid(takenAt) ? (field.instant.safeParse(takenAt.toISOString()).data ?? null) : null;
}

export function readPosition(exif: Exif): LatLng | null {
  const lat = field.latitude.safeParse(exif.GPSLatitude).data;
  const lng = field.longitude.safeParse(exif.GPSLongitude).data;
  // Android gives zeros where it withholds the place.
  if (!lat || !lng) return null;
  // Android signs the numbers; iOS leaves that to the letters.
  return {
    lat: exif.GPSLatitudeRef === "S" ? -Math.abs(lat) : lat,
    lng: exif.GPSLongitudeRef === "W" ? -Math.abs(lng) : lng,
  };
}
