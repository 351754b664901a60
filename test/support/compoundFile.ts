/** The start of the container that Revit and older Office files share, naming one stream. */
export function aCompoundFile(streamName: string): Buffer {
  const bytes = Buffer.alloc(2048);
  bytes.write("d0cf11e0a1b11ae1", "hex");
  bytes.write(streamName, 1152, "utf16le");
  return bytes;
}
