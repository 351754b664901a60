export const maps = {
  address: {
    notAnAddress:
      "Paste the web address of a WMTS service, or a tile address with {z}, {x} and {y}.",
    tooLong: "This address is longer than {{max}} characters.",
    badTemplate: "A tile address needs {z}, {x} and {y}, and nothing else in braces.",
  },
  service: {
    notWmts: "This address didn't answer as a WMTS service. Check it with the map's provider.",
    wms: "This is a WMS service. Ask the map's provider for its WMTS address.",
    refused: "The map service answered: {{reason}}",
    noLayers: "This service offers no layers.",
  },
  layer: {
    noWebMercator: "“{{title}}” isn't offered on the Web Mercator grid that the map uses.",
    unnumberedLevels: "“{{title}}” doesn't number its zoom levels the way the map does.",
    noPictures: "“{{title}}” isn't offered as PNG, JPEG or WebP tiles.",
    noTileAddress: "“{{title}}” has no tile address that the map can use.",
  },
  file: {
    unknownFormat: "This isn't a GeoJSON or KML file in UTF-8. Export the layer as one of those.",
    zipped: "This is a KMZ or other zip file. Save the layer as KML or GeoJSON, and upload that.",
    brokenJson: "This GeoJSON file is damaged ({{fault}}). Export it again.",
    unknownType:
      "A part of this file has no GeoJSON type, such as “Feature” or “Point”. It starts with {{found}}",
    badMember:
      "This GeoJSON file holds {{found}} in “{{member}}”, which isn't allowed there. Correct it, or export the layer again.",
    brokenKml: "This KML file is damaged or ends too early. Export it again.",
    badKmlPosition:
      "The position {{position}} can't be read. KML writes a longitude, a comma and a latitude, such as 10.75,59.91.",
    noShapes: "This file holds no points, lines or areas to draw.",
    tooManyShapes:
      "This file holds over {{max}} shapes, more than a phone can draw. Export only the area around the site.",
    unknownSystem:
      "This file uses the coordinate system {{system}}, which isn't known here. Export it in WGS 84 (EPSG:4326).",
    outsideTheWorld:
      "The position {{position}} isn't a longitude and latitude, and the file names no coordinate system that fits it. Export it in WGS 84 (EPSG:4326).",
  },
};
