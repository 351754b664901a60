export const mapView = {
  noMapsKey:
    "The map is off, because this Android build of Plumbmark has no Google Maps key. Ask whoever provides the app to add one.",
  holdHint: "Hold a finger on the map to place a task",
  credits: "Layers: {{sources}}",
  nearestOnly: "Showing the {{shown}} tasks nearest the middle, of {{count}}",
  panel: {
    title: "Layers",
    none: "This project has no map layers yet. An admin can add them.",
    manage: "Add or change layers",
    notOnPhone: "Not on your phone yet",
  },
  layers: {
    title: "Map layers",
    empty: "No map layers yet. A layer is a WMTS service, or a GeoJSON or KML file.",
    kind: { wmts: "WMTS layer", gis: "GIS layer" },
    offAtFirst: "off until switched on",
    processing: "Processing",
    showMap: "Show the map",
    addWmts: "Add WMTS layer",
    addGis: "Add GIS file",
    shownAtFirst: "Shown until someone switches it off",
  },
  service: {
    notHttps:
      "Its tiles come over plain HTTP, which a phone won't load. Ask for an https:// address.",
    address: "Service address",
    hint: "Paste the https address of a WMTS service, or a tile address with {z}, {x} and {y}.",
    find: "Find layers",
    choose: "Choose a layer",
    unreachable:
      "The map service didn't answer. Check your signal and the address, which must start with https.",
    status:
      "The map service answered with error {{status}}. Check the address, and its key if it needs one.",
  },
};
