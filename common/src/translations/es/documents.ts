import type * as english from "../en/documents";

export const documents: typeof english.documents = {
  preliminaryReport: "Informe preliminar",
  page: "Página {{number}} de {{total}}",
  recorded: "Registrada",
  photoKinds: { finding: "Fotos", repair: "Fotos de la reparación" },
  photoUnavailable: "Foto no disponible",
  standards: "Normas y referencias vinculadas",
};
