export { default as modelPageHtml } from "../dist/modelPage.js";
