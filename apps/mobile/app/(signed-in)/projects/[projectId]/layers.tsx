export { LayersScreen as default } from "../../../../src/screens/drawings/layers/LayersScreen";
