import type { Note } from "@chalkline/common/schemas/records/notes";
import { useProject } from "@web/context/ProjectContext";
import { ArrowDown, ArrowUp } from "lucide-react";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLocation } from "react-router-dom";
import { create } from "zustand";
import { NoteRow } from "./NoteRow";
import { COLUMNS, sortNotes, type Column, type SortOrder } from "./sortNotes";

const PAGE_SIZE = 100;

/** Outside the component, so that the order is the same after a visit to a note. */
const useSortOrder = create<SortOrder>(() => ({
  column: "number",
  isDescending: true,
}));

/** By the key of the history entry, so that Back restores the rows together with the scroll offset. */
const useRowCounts = create<Partial<Record<string, number>>>(() => ({}));

const ColumnHeader = ({ column }: { column: Column }): ReactNode => {
  const { t } = useTranslation();
  const order = useSortOrder();
  const isSorted = order.column === column;
  const direction = order.isDescending ? "descending" : "ascending";
  return (
    <th aria-sort={isSorted ? direction : undefined}>
      <button
        type="button"
        className="sort-button"
        onClick={() => {
          useSortOrder.setState({
            column,
            isDescending: isSorted && !order.isDescending,
          });
        }}
      >
        {t(
          column === "number" || column === "createdAt"
            ? `web.notes.${column}`
            : `common.fields.${column}`,
        )}
        {isSorted && (order.isDescending ? <ArrowDown /> : <ArrowUp />)}
      </button>
    </th>
  );
};

export const NotesTable = ({ notes }: { notes: Note[] }): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const order = useSortOrder();
  const { key: locationKey } = useLocation();
  const rowCount = useRowCounts((counts) => counts[locationKey] ?? PAGE_SIZE);
  const sortedNotes = useMemo(
    () => sortNotes(notes, order, records, t),
    [notes, order, records, t],
  );

  return (
    <>
      <div className="card table-card">
        <table className="table">
          <thead>
            <tr>
              {COLUMNS.map((column) => (
                <ColumnHeader key={column} column={column} />
              ))}
            </tr>
          </thead>
          <tbody>
            {sortedNotes.slice(0, rowCount).map((note) => (
              <NoteRow key={note.id} note={note} />
            ))}
          </tbody>
        </table>
      </div>
      {notes.length > rowCount && (
        <button
          type="button"
          className="button"
          onClick={() => {
            useRowCounts.setState({ [locationKey]: rowCount + PAGE_SIZE });
          }}
        >
          {t("web.notes.showMore", { remaining: notes.length - rowCount })}
        </button>
      )}
    </>
  );
};
