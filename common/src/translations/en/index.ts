import { auth, authErrors } from "./auth";
import { chat, chatErrors } from "./chat";
import { common, commonErrors, validation } from "./common";
import { deletion, deletionErrors } from "./deletion";
import { documents } from "./documents";
import { emails } from "./emails";
import { filter } from "./filter";
import { forward, forwardErrors } from "./forward";
import { history } from "./history";
import { library, libraryErrors } from "./library";
import { members, membersErrors } from "./members";
import { notes } from "./notes";
import { notifications } from "./notifications";
import { profile } from "./profile";
import { projects, projectsErrors } from "./projects";
import { push } from "./push";
import { reports, reportsErrors } from "./reports";
import { schedule, scheduleErrors } from "./schedule";
import { stats } from "./stats";
import { sync } from "./sync";
import { web } from "./web";

export const english = {
  auth,
  chat,
  common,
  validation,
  deletion,
  documents,
  emails,
  filter,
  forward,
  history,
  library,
  members,
  notes,
  notifications,
  profile,
  projects,
  push,
  reports,
  schedule,
  stats,
  sync,
  web,
  errors: {
    ...authErrors,
    ...chatErrors,
    ...commonErrors,
    ...deletionErrors,
    ...forwardErrors,
    ...libraryErrors,
    ...membersErrors,
    ...projectsErrors,
    ...reportsErrors,
    ...scheduleErrors,
  },
};
