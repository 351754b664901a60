import { giveUp, obeyApp, tellApp } from "./bridge";
import { createStage } from "./stage";
import { createViewer } from "./viewer";

window.addEventListener("load", () => {
  try {
    obeyApp(createViewer(createStage()));
    tellApp({ type: "ready" });
  } catch (error) {
    giveUp(error);
  }
});
