import { Stack } from "@app/app/routes";
import type { Draft } from "@chalkline/common/drafts/draft";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import { FilteredNotesScreen } from "./screens/FilteredNotesScreen";
import { NoteDetailScreen } from "./screens/NoteDetailScreen";
import { NoteEditorScreen } from "./screens/NoteEditorScreen";
import { PhotoMarkupScreen } from "./screens/PhotoMarkupScreen";
import { PhotoViewerScreen } from "./screens/PhotoViewerScreen";
import { ResolveNoteScreen } from "./screens/ResolveNoteScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    /** `noteId` is that of a note or of a draft; without it, a new note in `stageId`. */
    NoteEditor: { noteId?: string; stageId?: string | null };
    NoteDetail: { noteId: string };
    ResolveNote: { noteId: string };
    FilteredNotes: { title: string; filter: NoteFilter };
    PhotoMarkup: { pristineDraft: Draft; photoId: string };
    PhotoViewer: { noteId: string; photoId: string };
  }
}

export const notesScreens = (
  <>
    <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
    <Stack.Screen name="ResolveNote" component={ResolveNoteScreen} />
    <Stack.Screen name="FilteredNotes" component={FilteredNotesScreen} />
    {/* iOS's swipe to go back would take over a stroke or a swipe between photos. */}
    <Stack.Group screenOptions={{ gestureEnabled: false, animation: "fade" }}>
      <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    </Stack.Group>
  </>
);
