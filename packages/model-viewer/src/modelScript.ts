/**
 * A GLB as the text of a script file. A page opened from file:// can't fetch, but it can run a
 * script from its own folder. The script leaves the model on the element that loaded it.
 */
export function modelScript(glbBase64: string): string {
  return `document.currentScript.dataset.glb = ${JSON.stringify(glbBase64)};\n`;
}
