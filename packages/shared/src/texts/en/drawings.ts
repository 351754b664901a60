export const drawings = {
  search: "Search drawings and areas",
  empty: "No drawings yet. They appear here when an admin has added them.",
  noDrawing: "No drawing yet",
  readyOffline: "Ready offline",
  notDownloaded: "Not on this phone yet",
  processing: "Processing",
  failed: "Failed",
  areaCount_one: "{{count}} area",
  areaCount_other: "{{count}} areas",
};
