export const documents = {
  preliminaryReport: "Preliminary report",
  page: "Page {{number}} of {{total}}",
  recorded: "Recorded",
  photoKinds: { finding: "Photos", repair: "Repair photos" },
  photoUnavailable: "Photo not available",
  standards: "Linked standards and references",
};
