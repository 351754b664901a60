/** Opens the browser's file chooser. Gives nothing when cancelled. */
export function chooseFiles(options: { multiple: boolean; accept?: string }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), options, {
    type: "file",
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}
