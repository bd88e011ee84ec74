import { useDevice } from "@app/context/RuntimeContext";
import { createSessionHook } from "@app/context/SessionContext";
import { useEffect, useState } from "react";
import {
  createAttachmentStore,
  type Attachment,
} from "../services/attachmentStore";

export const useAttachmentStore = createSessionHook(createAttachmentStore);

/**
 * Returns those of `attachments` that are not on the phone; `null` until that
 * is known. It checks again whenever `isDownloading` changes.
 */
export const useMissingAttachments = (
  attachments: Attachment[],
  isDownloading: boolean,
): Attachment[] | null => {
  const { listMissing } = useAttachmentStore();
  const { reportError } = useDevice();
  const [missingAttachments, setMissingAttachments] = useState<
    Attachment[] | null
  >(null);
  useEffect(() => {
    let isCurrent = true;
    listMissing(attachments).then((result) => {
      if (isCurrent) setMissingAttachments(result);
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [attachments, isDownloading, listMissing, reportError]);
  return missingAttachments;
};
