import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { shortenBody } from "@chalkline/common/search/highlight";
import type { LibrarySearchResult } from "@chalkline/common/search/searchLibrary";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HighlightedText } from "../HighlightedText";

/** A long text starts shortened around its first match, so that what follows it stays in reach. */
export const ItemText = memo(function ItemText({
  item,
  search,
}: {
  item: LibraryItem;
  search: LibrarySearchResult;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (item.body === "") return null;
  const visibleText = isExpanded ? item.body : shortenBody(item, search);
  return (
    <Card>
      {/* One view per paragraph: iOS draws nothing for a very tall text view. */}
      {visibleText.split("\n").map((paragraph, index) => (
        <HighlightedText
          key={index}
          selectable
          variant="bodyLarge"
          text={paragraph}
          matchedWords={search.matchedWords}
        />
      ))}
      {visibleText !== item.body && (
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
