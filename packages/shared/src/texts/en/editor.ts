export const editor = {
  newTitle: "New task",
  editTitle: "Edit task",
  placedOn: "On {{name}}",
  allTexts: "All {{count}} texts…",
  noCompany: "No company yet",
  noValue: "None",
  needsHandover: "Needs the project's handover date",
  nobodyToMail: "{{name}} has nobody on the project yet, so no mail will reach them.",
  movePin: "Move the pin",
  placePin: "Place a pin on {{name}}",
  savedAsDraft: "Saved as a draft that only you see. It needs {{missing}} to be opened.",
  missing: { company: "a company", area: "an area" },
};
