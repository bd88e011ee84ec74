import type { AppSession } from "@app/app/session";
import { useSession } from "@app/context/SessionContext";
import { useIsOnline, useReplica } from "@app/hooks/useReplica";
import type { PhotoRef, PhotoVariant } from "@app/storage/photoCache";
import { useEffect, useState } from "react";

const MAX_RELOADS = 2;

interface PhotoSource {
  /** `undefined` while loading; `null` when the photo cannot be had now. */
  uri: string | null | undefined;
  /** For a load error: a finished upload moves its file into the cache. */
  reload: () => void;
}

const getFileUri = async (
  { device }: AppSession,
  path: string | null,
): Promise<string | null> => path && device.files.getMediaUri(path);

/** Shows any smaller copy on the phone at once, then the requested variant. */
export const usePhotoUri = (
  { id, projectId }: PhotoRef,
  variant: PhotoVariant,
): PhotoSource => {
  const session = useSession();
  const isOnline = useIsOnline();
  const isUploaded = useReplica(({ records }) =>
    Boolean(records.get("notePhotos", id)?.remoteUrl),
  );
  const [source, setSource] = useState<{ id: string; uri: string | null }>();
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    const { photoCache, device } = session;
    const controller = new AbortController();
    const photo = { id, projectId };
    const showUri = (uri: string | null): void => {
      if (!controller.signal.aborted) setSource({ id, uri });
    };

    const loadPhoto = async (): Promise<void> => {
      const localPath =
        (await photoCache.findPhoto(photo, variant)) ??
        (await photoCache.findPhoto(photo, "print")) ??
        (await photoCache.findPhoto(photo, "thumbnail"));
      if (localPath) showUri(await getFileUri(session, localPath));
      const fetchedPath = isUploaded
        ? await photoCache
            .fetchPhoto(photo, variant, controller.signal)
            .catch(() => null)
        : null;
      if (!localPath || (fetchedPath && fetchedPath !== localPath))
        showUri(await getFileUri(session, fetchedPath));
    };
    loadPhoto().catch(device.reportError);
    return () => {
      controller.abort();
    };
  }, [session, id, projectId, variant, isUploaded, isOnline, reloadCount]);

  // A recycled list row keeps its state, so the source must be this photo's.
  return {
    uri: source?.id === id ? source.uri : undefined,
    reload: () => {
      setReloadCount(Math.min(reloadCount + 1, MAX_RELOADS));
    },
  };
};
