import { getLibraryIndexStore } from "@chalkline/common/client/libraryIndexStore";
import { formatCitation } from "@chalkline/common/format/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { getExcerpt } from "@chalkline/common/search/highlight";
import { searchLibrary } from "@chalkline/common/search/searchLibrary";
import { Dialog } from "@web/components/Dialog";
import { useSession } from "@web/context/SessionContext";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

const MAX_LISTED_ITEMS = 100;

export const LibraryTextDialog = ({
  onSelect,
  onClose,
}: {
  onSelect: (item: LibraryItem) => void;
  onClose: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const index = useStore(getLibraryIndexStore(useSession().client.store));
  const [query, setQuery] = useState("");
  const search = useMemo(() => searchLibrary(index, query), [index, query]);
  const { items } = search;
  const searchInput = useRef<HTMLInputElement>(null);

  // React's autoFocus would run before the dialog is shown.
  useEffect(() => {
    searchInput.current?.focus();
  }, []);

  return (
    <Dialog title={t("reports.editor.insertFromLibrary")} onClose={onClose}>
      <input
        ref={searchInput}
        type="search"
        aria-label={t("reports.editor.searchLibrary")}
        placeholder={t("reports.editor.searchLibrary")}
        value={query}
        onChange={({ target }) => {
          setQuery(target.value);
        }}
      />
      <div className="library-texts">
        {items.length === 0 && (
          <p className="muted">
            {t(query ? "common.noResults" : "reports.editor.emptyLibrary")}
          </p>
        )}
        {items.slice(0, MAX_LISTED_ITEMS).map((item) => (
          <button
            key={item.id}
            type="button"
            onClick={() => {
              onSelect(item);
            }}
          >
            <strong>{formatCitation(item)}</strong>
            <span className="muted truncated">{getExcerpt(item, search)}</span>
          </button>
        ))}
        {items.length > MAX_LISTED_ITEMS && (
          <p className="muted">{t("reports.editor.moreLibraryItems")}</p>
        )}
      </div>
    </Dialog>
  );
};
