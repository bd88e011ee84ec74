import {
  HEADING_LEVELS,
  type RichTextNode,
} from "@chalkline/common/schemas/richText";
import { EditorContent, useEditor } from "@tiptap/react";
import { StarterKit } from "@tiptap/starter-kit";
import { useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAutosave } from "./AutosaveContext";
import { RichTextToolbar } from "./RichTextToolbar";

// Exactly what `richTextSchema` accepts. Tiptap reduces other pasted content to its text.
const EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [...HEADING_LEVELS] },
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
    underline: false,
  }),
];

export const RichTextEditor = ({
  field,
}: {
  field: "introduction" | "conclusion";
}): ReactNode => {
  const { t } = useTranslation();
  const { store, edit } = useAutosave();
  const headingId = useId();
  const [initialContent] = useState(() => {
    const content = store.getState().content[field];
    return content.length > 0 ? { type: "doc", content } : "";
  });
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: initialContent,
    // Asterisks and number signs are common in site text, so only lists have typing shortcuts.
    enableInputRules: ["bulletList", "orderedList"],
    enablePasteRules: false,
    editorProps: {
      attributes: {
        class: "rich-text",
        role: "textbox",
        "aria-multiline": "true",
        "aria-labelledby": headingId,
      },
    },
    onUpdate: (update) => {
      edit(() => ({
        [field]: update.editor.getJSON().content as RichTextNode[],
      }));
    },
  });

  return (
    <section className="card" aria-labelledby={headingId}>
      <h2 id={headingId}>{t(`reports.document.${field}`)}</h2>
      <RichTextToolbar editor={editor} />
      <EditorContent editor={editor} />
    </section>
  );
};
