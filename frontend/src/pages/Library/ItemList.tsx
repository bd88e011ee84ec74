import { formatCode, formatFileSize } from "@chalkline/common/format/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { getExcerpt } from "@chalkline/common/search/highlight";
import type { LibrarySearchResult } from "@chalkline/common/search/searchLibrary";
import { useProject } from "@web/context/ProjectContext";
import { Paperclip } from "lucide-react";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NavLink, useParams } from "react-router-dom";
import { HighlightedText } from "./HighlightedText";
import { ItemLabels } from "./ItemLabels";

const PAGE_SIZE = 40;
const EXCERPT_LENGTH = 130;

export const ItemList = ({
  items,
  search,
}: {
  items: LibraryItem[];
  search: LibrarySearchResult;
}): ReactNode => {
  const { t } = useTranslation();
  const { basePath } = useProject();
  const { matchedWords } = search;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { itemId: openItemId } = useParams();
  const openRowRef = useRef<HTMLLIElement>(null);
  // The rows get taller when the pane opens beside them.
  useEffect(() => {
    openRowRef.current?.scrollIntoView({ block: "nearest" });
  }, [openItemId]);
  const renderText = (text: string): ReactNode => (
    <HighlightedText text={text} matchedWords={matchedWords} />
  );
  return (
    <div className="card library-list">
      <ul>
        {items.slice(0, rowCount).map((item) => (
          <li key={item.id} ref={item.id === openItemId ? openRowRef : null}>
            <NavLink to={`${basePath}/library/${item.id}`}>
              <div>
                <p className="library-code">{renderText(formatCode(item))}</p>
                <p>
                  <strong>{renderText(item.title)}</strong>
                </p>
                <p className="muted">
                  {renderText(getExcerpt(item, search, EXCERPT_LENGTH))}
                </p>
              </div>
              <ItemLabels item={item} matchedWords={matchedWords}>
                {item.file && (
                  <span className="status-label muted">
                    <Paperclip />
                    {formatFileSize(item.file.byteCount, t)}
                  </span>
                )}
              </ItemLabels>
            </NavLink>
          </li>
        ))}
      </ul>
      {items.length > rowCount && (
        <button
          type="button"
          className="button text"
          onClick={() => {
            setRowCount(rowCount + PAGE_SIZE);
          }}
        >
          {t("web.notes.showMore", { remaining: items.length - rowCount })}
        </button>
      )}
    </div>
  );
};
