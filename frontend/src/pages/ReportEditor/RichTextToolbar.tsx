import { formatCitation } from "@chalkline/common/format/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import {
  useEditorState,
  type ChainedCommands,
  type Editor,
  type JSONContent,
} from "@tiptap/react";
import {
  Bold,
  BookOpen,
  Heading1,
  Heading2,
  Italic,
  List,
  ListOrdered,
  Redo2,
  Undo2,
  type LucideIcon,
} from "lucide-react";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { LibraryTextDialog } from "./LibraryTextDialog";

interface Command {
  name:
    | "heading"
    | "subheading"
    | "bold"
    | "italic"
    | "bulletList"
    | "orderedList"
    | "undo"
    | "redo";
  icon: LucideIcon;
  apply: (chain: ChainedCommands) => ChainedCommands;
  isActive?: (editor: Editor) => boolean;
  isAvailable?: (editor: Editor) => boolean;
}

const COMMANDS: Command[] = [
  {
    name: "heading",
    icon: Heading1,
    apply: (chain) => chain.toggleHeading({ level: 1 }),
    isActive: (editor) => editor.isActive("heading", { level: 1 }),
  },
  {
    name: "subheading",
    icon: Heading2,
    apply: (chain) => chain.toggleHeading({ level: 2 }),
    isActive: (editor) => editor.isActive("heading", { level: 2 }),
  },
  {
    name: "bold",
    icon: Bold,
    apply: (chain) => chain.toggleBold(),
    isActive: (editor) => editor.isActive("bold"),
  },
  {
    name: "italic",
    icon: Italic,
    apply: (chain) => chain.toggleItalic(),
    isActive: (editor) => editor.isActive("italic"),
  },
  {
    name: "bulletList",
    icon: List,
    apply: (chain) => chain.toggleBulletList(),
    isActive: (editor) => editor.isActive("bulletList"),
  },
  {
    name: "orderedList",
    icon: ListOrdered,
    apply: (chain) => chain.toggleOrderedList(),
    isActive: (editor) => editor.isActive("orderedList"),
  },
  {
    name: "undo",
    icon: Undo2,
    apply: (chain) => chain.undo(),
    isAvailable: (editor) => editor.can().undo(),
  },
  {
    name: "redo",
    icon: Redo2,
    apply: (chain) => chain.redo(),
    isAvailable: (editor) => editor.can().redo(),
  },
];

const CommandButton = ({
  editor,
  command: { name, icon, apply, isActive, isAvailable },
}: {
  editor: Editor;
  command: Command;
}): ReactNode => {
  const { t } = useTranslation();
  const state = useEditorState({
    editor,
    selector: (snapshot) => ({
      "aria-pressed": isActive?.(snapshot.editor),
      disabled: isAvailable?.(snapshot.editor) === false,
    }),
  });
  return (
    <IconButton
      {...state}
      icon={icon}
      label={t(`reports.editor.commands.${name}`)}
      // Keeps the focus, and so the next key, in the text.
      onMouseDown={(event) => {
        event.preventDefault();
      }}
      onClick={() => apply(editor.chain().focus()).run()}
    />
  );
};

/** Returns nodes, because Tiptap would parse a string as HTML. A quoted standard or reference is named. */
const buildItemParagraphs = (item: LibraryItem): JSONContent[] =>
  [
    ...(item.kind === "template"
      ? []
      : [{ text: formatCitation(item), marks: [{ type: "bold" }] }]),
    ...item.body
      .split("\n")
      .filter((line) => line.trim() !== "")
      .map((text) => ({ text })),
  ].map((textNode) => ({
    type: "paragraph",
    content: [{ type: "text", ...textNode }],
  }));

export const RichTextToolbar = ({ editor }: { editor: Editor }): ReactNode => {
  const { t } = useTranslation();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  return (
    <div
      role="group"
      aria-label={t("reports.editor.toolbar")}
      className="rich-text-toolbar"
    >
      {COMMANDS.map((command) => (
        <CommandButton key={command.name} editor={editor} command={command} />
      ))}
      <button
        type="button"
        className="button text"
        onClick={() => {
          setIsLibraryOpen(true);
        }}
      >
        <BookOpen />
        {t("reports.editor.insertFromLibrary")}
      </button>
      {isLibraryOpen && (
        <LibraryTextDialog
          onClose={() => {
            setIsLibraryOpen(false);
          }}
          onSelect={(item) => {
            setIsLibraryOpen(false);
            editor
              .chain()
              .focus()
              .insertContent(buildItemParagraphs(item))
              .run();
          }}
        />
      )}
    </div>
  );
};
