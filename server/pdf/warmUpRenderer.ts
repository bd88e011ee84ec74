import type { BlockDocument } from "@chalkline/common/documents/blocks";
import { renderPdf, type PdfServices } from "./renderPdf";

const WARM_UP_DOCUMENT: BlockDocument = {
  language: "en",
  title: "Warm-up",
  header: {
    logoUrl: null,
    projectName: "Chalkline",
    projectCode: null,
    kind: "Warm-up",
    reference: "",
    date: "",
  },
  photoVariant: "print",
  blocks: [],
};

/** Loads pdfmake and the fonts in a worker thread, so that the first forward need not wait for that. */
export const warmUpRenderer = async (services: PdfServices): Promise<void> => {
  const { storageKey } = await renderPdf(services, WARM_UP_DOCUMENT);
  await services.mediaStore.delete(storageKey);
};
