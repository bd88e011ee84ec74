/** Copies of what the server has. Deleted on sign-out. */
export const MEDIA_DIRECTORY = "media";

/** Deleted, with all that features keep in it, when the user loses the project. */
export const getProjectMediaDirectory = (projectId: string): string =>
  `${MEDIA_DIRECTORY}/${projectId}`;

/** Photos of drafts and of the outbox: the only copy, which survives sign-out. */
export const getPendingDirectory = (userId: string): string =>
  `pending/${userId}`;

export const getPendingPhotoPath = (userId: string, photoId: string): string =>
  `${getPendingDirectory(userId)}/${photoId}.jpg`;
