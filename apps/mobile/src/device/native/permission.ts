type Check = () => Promise<{ granted: boolean }>;

/** Android pauses the app even to ask for what it has, which would break off a recording. */
export async function askUnlessGranted(check: Check, ask: Check): Promise<boolean> {
  return (await check()).granted || (await ask()).granted;
}
