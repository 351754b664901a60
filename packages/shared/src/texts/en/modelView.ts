export const modelView = {
  empty: "No model yet. An admin adds an IFC file for each discipline under Drawings.",
  processing: "Processing. The model opens here when the server has prepared it.",
  stillProcessing: "Processing: {{names}}",
  opening: "Opening the model…",
  notOnPhone: "The model isn't on your phone yet. It downloads as soon as you have signal.",
  missing: "Not on your phone yet: {{names}}",
  unreadable: "{{name}} couldn't be opened on this phone.",
  stopped:
    "This phone couldn't show the model, most likely for lack of memory. Switch off a discipline, and try again.",
  elementGone: "This task's element is no longer in the model.",
  allHidden: "Every discipline is switched off",
  tapHint: "Tap an element to select it",
  cut: {
    lower: "Cut lower",
    higher: "Cut higher",
    label: "Cut",
    off: "Off",
    at: "{{percent}}%",
  },
};
