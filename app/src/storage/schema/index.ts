import { localAlerts } from "./alerts";
import { messageCursors, messages, readMarkers } from "./chat";
import { cachedPhotos, cursors, records } from "./replica";

/** The tables whose rows are deleted when the user loses a project or signs out. */
export const PROJECT_TABLES = [
  records,
  cursors,
  cachedPhotos,
  messages,
  messageCursors,
  readMarkers,
  localAlerts,
];
