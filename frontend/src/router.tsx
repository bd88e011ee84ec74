import { idSchema } from "@chalkline/common/schemas/fields";
import { createBrowserRouter, Navigate } from "react-router-dom";
import { Loading } from "./components/Loading";
import { FailurePage } from "./layout/FailurePage";
import { ProjectGate } from "./layout/ProjectGate";
import { SessionGate } from "./layout/SessionGate";
import { StartPage } from "./layout/StartPage";
import { AccountPage } from "./pages/Account";
import { AccountDeletedPage } from "./pages/AccountDeleted";
import { DashboardPage } from "./pages/Dashboard";
import { NoteDetailPage } from "./pages/NoteDetail";
import { NotesPage } from "./pages/Notes";
import { ReportsPage } from "./pages/Reports";
import { SchedulePage } from "./pages/Schedule";
import { restoreSession } from "./services/session";

export const router = createBrowserRouter(
  [
    { path: "account-deleted", Component: AccountDeletedPage },
    {
      Component: SessionGate,
      loader: ({ params }) =>
        restoreSession(idSchema.safeParse(params.projectId).data),
      shouldRevalidate: () => false,
      ErrorBoundary: FailurePage,
      HydrateFallback: Loading,
      children: [
        { index: true, Component: StartPage },
        { path: "account", Component: AccountPage },
        {
          path: "projects/:projectId",
          Component: ProjectGate,
          children: [
            { index: true, Component: DashboardPage },
            { path: "notes", Component: NotesPage },
            { path: "notes/:noteId", Component: NoteDetailPage },
            {
              path: "library/:itemId?",
              lazy: async () => ({
                Component: (await import("./pages/Library")).LibraryPage,
              }),
            },
            { path: "reports", Component: ReportsPage },
            {
              path: "reports/:reportId",
              // Tiptap is as large as all the other pages together.
              lazy: async () => ({
                Component: (await import("./pages/ReportEditor"))
                  .ReportEditorPage,
              }),
            },
            { path: "schedule", Component: SchedulePage },
          ],
        },
        { path: "*", element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
