import { getItemScope } from "@chalkline/common/library/filterItems";
import {
  describeSharing,
  getItemValues,
} from "@chalkline/common/library/itemForm";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { ConfirmDialog } from "@web/components/ConfirmDialog";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useAction } from "@web/hooks/useAction";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";
import { useLibraryActions } from "./useLibraryActions";

export const ItemActions = ({ item }: { item: LibraryItem }): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const { saveItem, deleteItem, restoreItem } = useLibraryActions();
  const [question, setQuestion] = useState<"share" | "delete" | null>(null);
  const scope = getItemScope(item);
  const closeDialog = (): void => {
    setQuestion(null);
  };
  const restore = useAction(() => restoreItem(item.id));

  return (
    <>
      <div className="row no-print">
        {item.deletedAt ? (
          <button
            type="button"
            className="button primary"
            disabled={restore.isRunning}
            onClick={restore.run}
          >
            {t("common.restore")}
          </button>
        ) : (
          <>
            <Link className="button" to="?action=edit">
              {t("common.edit")}
            </Link>
            <Link className="button" to="?action=duplicate">
              {t("library.detail.duplicate")}
            </Link>
            {scope === "project" && (
              <button
                type="button"
                className="button"
                onClick={() => {
                  setQuestion("share");
                }}
              >
                {t("library.sharing.action")}
              </button>
            )}
            <button
              type="button"
              className="button"
              onClick={() => {
                setQuestion("delete");
              }}
            >
              {t("common.delete")}
            </button>
          </>
        )}
      </div>
      <Notice tone="error" message={restore.errorMessage} />
      {question === "share" && (
        <ConfirmDialog
          title={t("library.sharing.title")}
          message={describeSharing(records, item.standardIds, t)}
          confirmLabel={t("common.share")}
          onConfirm={() =>
            saveItem(item.id, {
              ...getItemValues(item),
              scope: "organization",
            }).then(closeDialog)
          }
          onClose={closeDialog}
        />
      )}
      {question === "delete" && (
        <ConfirmDialog
          isDestructive
          title={t("library.deletion.title")}
          message={t(`library.deletion.message.${scope}`)}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteItem(item.id).then(closeDialog)}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
