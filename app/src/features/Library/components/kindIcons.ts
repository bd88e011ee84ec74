import type { LibraryKind } from "@chalkline/common/schemas/records/library";

export const KIND_ICONS: Record<LibraryKind, string> = {
  standard: "certificate-outline",
  reference: "book-open-page-variant-outline",
  template: "text-box-plus-outline",
};
