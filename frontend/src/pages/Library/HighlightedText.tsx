import { highlightWords } from "@chalkline/common/search/highlight";
import { memo, type ReactNode } from "react";

export const HighlightedText = memo(function HighlightedText({
  text,
  matchedWords,
}: {
  text: string;
  matchedWords: ReadonlySet<string>;
}): ReactNode {
  return highlightWords(text, matchedWords).map((segment, index) =>
    segment.isMatch ? <mark key={index}>{segment.text}</mark> : segment.text,
  );
});
