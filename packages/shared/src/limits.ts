export const MEGABYTE = 1024 * 1024;

/** What the app and the server both hold input to. docs/limits.md lists them for people. */
export const LIMITS = {
  nameLength: 200,
  lineLength: 500,
  textLength: 10_000,
  addressLength: 2_000,
  listLength: 1_000,
  checklistItems: 500,
  listFieldsOnTask: 100,
  areaDepth: 8,
  markupShapes: 200,
  markupPoints: 10_000,
  trackPoints: 20_000,
  passwordLength: { min: 10, max: 200 },
  pushItems: 500,
  pushBytes: 8 * MEGABYTE,
  photoBytes: 25 * MEGABYTE,
  voiceNoteBytes: 100 * MEGABYTE,
  mapFileBytes: 50 * MEGABYTE,
  drawingBytes: 500 * MEGABYTE,
} as const;
