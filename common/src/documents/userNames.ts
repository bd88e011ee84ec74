import type { Block, BlockDocument, TextSpan } from "./blocks";

const listBlockSpans = (block: Block): TextSpan[] => {
  switch (block.type) {
    case "heading":
    case "paragraph":
      return block.spans;
    case "list":
      return block.items.flat().flatMap(listBlockSpans);
    case "facts":
      return block.facts.flatMap(({ value }) => value);
    case "table":
      return block.rows.flat(2);
    case "photos":
      return block.photos.flatMap(({ caption }) => caption);
  }
};

export const listNamedUserIds = ({ blocks }: BlockDocument): string[] => [
  ...new Set(
    blocks.flatMap(listBlockSpans).flatMap(({ userId }) => userId ?? []),
  ),
];

/** Changes `document` in place: the user's name becomes `text`, which names nobody. */
export const replaceUserName = (
  document: BlockDocument,
  userId: string,
  text: string,
): void => {
  for (const span of document.blocks.flatMap(listBlockSpans)) {
    if (span.userId !== userId) continue;
    span.text = text;
    delete span.userId;
  }
};
