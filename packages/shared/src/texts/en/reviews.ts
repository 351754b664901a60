export const reviews = {
  title: "Reviews",
  handover: "Handover {{day}}",
  needsHandover:
    "The 1-year and 5-year reviews count from the handover date, which an admin has yet to set.",
  setHandover: "Set the handover date",
  showTasks: "Show tasks",
  newTask: { review1y: "New 1-year task", review5y: "New 5-year task" },
};
