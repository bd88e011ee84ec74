import {
  createBlankValues,
  createCopyValues,
  getItemValues,
} from "@chalkline/common/library/itemForm";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { LibraryKind } from "@chalkline/common/schemas/records/library";
import type { LibrarySearchResult } from "@chalkline/common/search/searchLibrary";
import { EmptyState } from "@web/components/EmptyState";
import { useProject } from "@web/context/ProjectContext";
import { SearchX } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useParams, useSearchParams } from "react-router-dom";
import { ItemDetail } from "./ItemDetail";
import { ItemEditor } from "./ItemEditor";

/** Shows the item that the URL names, or the editor for its `action`: new, edit or duplicate. */
export const ItemPane = ({
  newItemKind,
  search,
}: {
  newItemKind: LibraryKind;
  search: LibrarySearchResult;
}): ReactNode => {
  const { t } = useTranslation();
  const { itemId } = useParams();
  const [searchParams] = useSearchParams();
  const { records, actor } = useProject();
  const action = canManageProject(actor) ? searchParams.get("action") : null;
  const key = [action, itemId].join();

  if (action === "new")
    return (
      <ItemEditor key={key} initialValues={createBlankValues(newItemKind)} />
    );
  if (!itemId) return null;
  const item = records.get("libraryItems", itemId);
  if (!item)
    return (
      <div className="card library-pane">
        <EmptyState icon={SearchX} title={t("library.detail.missing")} />
      </div>
    );
  if (action === "edit")
    return (
      <ItemEditor
        key={key}
        editedItemId={item.id}
        initialValues={getItemValues(item)}
      />
    );
  if (action === "duplicate")
    return <ItemEditor key={key} initialValues={createCopyValues(item, t)} />;
  return <ItemDetail key={key} item={item} search={search} />;
};
