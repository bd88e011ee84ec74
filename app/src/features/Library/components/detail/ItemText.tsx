import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { shortenText } from "@chalkline/common/search/highlight";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HighlightedText } from "../HighlightedText";

/** A long text starts shortened around its first match, so that what follows it stays in reach. */
export const ItemText = memo(function ItemText({
  text,
  matchedWords,
}: {
  text: string;
  matchedWords: ReadonlySet<string>;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === "") return null;
  const visibleText = isExpanded
    ? text
    : shortenText(text, matchedWords, {
        maxLength: 1_500,
        leadingWordCount: 20,
      });
  return (
    <Card>
      {/* One view per paragraph: iOS draws nothing for a very tall text view. */}
      {visibleText.split("\n").map((paragraph, index) => (
        <HighlightedText
          key={index}
          selectable
          variant="bodyLarge"
          text={paragraph}
          matchedWords={matchedWords}
        />
      ))}
      {visibleText !== text && (
        <Button
          mode="text"
          label={t("library.detail.showFullText")}
          onPress={() => {
            setIsExpanded(true);
          }}
        />
      )}
    </Card>
  );
});
