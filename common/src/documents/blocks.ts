import type { Size } from "../photos/size";
import type { Language } from "../schemas/account";
import type { Annotation } from "../schemas/annotations";
import type { Severity } from "../schemas/records/notes";

/** Plain text, in which "\n" is a line break. */
export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  /** Prints `text` on this severity's color. */
  severity?: Severity;
  /** Set when `text` is this user's name, which data deletion replaces. */
  userId?: string;
}

export interface DocumentPhoto extends Size {
  id: string;
  /** `null` until the photo is uploaded. */
  url: string | null;
  /** Printed in the photo's frame when the renderer lacks its bytes. */
  placeholder: string;
  annotations: Annotation[];
  caption: TextSpan[];
}

export interface Fact {
  label: string;
  value: TextSpan[];
}

export const FACT_COLUMN_COUNT = 3;

export type Block =
  /** Level 1 is the document's title. */
  | { type: "heading"; level: 1 | 2 | 3 | 4; spans: TextSpan[] }
  | { type: "paragraph"; spans: TextSpan[] }
  | { type: "list"; isOrdered: boolean; start?: number; items: Block[][] }
  | { type: "facts"; facts: Fact[] }
  /** A column's `weight` is its share of the table's width. */
  | {
      type: "table";
      columns: { label: string; weight: number }[];
      rows: TextSpan[][][];
    }
  | {
      type: "photos";
      title: string;
      columnCount: number;
      photos: DocumentPhoto[];
    };

export type BlockOf<Type extends Block["type"]> = Extract<
  Block,
  { type: Type }
>;

/** The top of the first page. Each page's footer repeats its text. */
export interface DocumentHeader {
  logoUrl: string | null;
  projectName: string;
  projectCode: string | null;
  /** Such as "Preliminary report". */
  kind: string;
  /** Such as "Note #42". */
  reference: string;
  date: string;
}

/** A PDF's whole content as JSON, translated and formatted. */
export interface BlockDocument {
  language: Language;
  /** For the file's metadata. */
  title: string;
  header: DocumentHeader;
  photoVariant: "original" | "print";
  blocks: Block[];
}
