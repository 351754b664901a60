export { callApi, type Answer } from "./callApi";
export { createTestDatabase, type TestDatabase } from "./database";
export { aJpeg, photoOn } from "./files";
export { create, fix, move, remove, restore, update } from "./items";
export {
  acceptAs,
  anAccount,
  anEmail,
  PASSWORD,
  tokenIn,
  type Account,
  type Person,
} from "./people";
export { aProject, aSite, type Site, type TestProject } from "./projects";
export { startTestServer, type TestClock, type TestServer } from "./testServer";
export { waitFor } from "./waitFor";
