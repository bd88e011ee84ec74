import { useProject } from "@app/context/ProjectContext";
import { useDevice } from "@app/context/RuntimeContext";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { throwStorageError } from "@chalkline/common/client/errors";
import {
  requireValidAttachmentSize,
  type AttachmentUpload,
} from "@chalkline/common/client/libraryActions";
import type { LibraryItemInput } from "@chalkline/common/schemas/library";
import { getMediaUrl } from "@chalkline/common/schemas/media";
import { useEffect, useRef, useState } from "react";
import { v4 as createUuid } from "uuid";
import { getAttachment } from "../services/attachmentStore";
import { useLibraryActions } from "./useLibraryActions";

type PickedFile = AttachmentUpload<string>;

export interface AttachmentUploader {
  /** Resolves with `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Saves the item, after uploading the picked file if `input` names it. */
  saveItemWithFile: (input: LibraryItemInput) => Promise<void>;
  /** The uploaded fraction; `null` unless an upload is running. */
  progress: number | null;
}

/** A picked file stays on the phone until Save, so picking works offline. */
export const useAttachmentUpload = (itemId: string): AttachmentUploader => {
  const { project } = useProject();
  const { documents, files, reportError } = useDevice();
  const { uploadAttachment, saveItem } = useLibraryActions();
  const pickedFileRef = useRef<PickedFile | null>(null);
  const uploadedUrlRef = useRef<string | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const source = `${getProjectMediaDirectory(project.id)}/library/${itemId}.upload`;

  useEffect(
    () => () => {
      files.deleteFile(source).catch(reportError);
    },
    [files, source, reportError],
  );

  const uploadOnce = async (pickedFile: PickedFile): Promise<void> => {
    if (uploadedUrlRef.current === pickedFile.fileUrl) return;
    await uploadAttachment(pickedFile, setProgress).finally(() => {
      setProgress(null);
    });
    uploadedUrlRef.current = pickedFile.fileUrl;
  };

  return {
    progress,
    pickFile: async () => {
      const document = await documents.pickDocument(["*/*"]);
      if (!document) return null;
      const { uri, ...file } = document;
      requireValidAttachmentSize(file.byteCount);
      await files.importFile(uri, source).catch(throwStorageError);
      pickedFileRef.current = {
        fileUrl: getMediaUrl(createUuid()),
        file,
        source,
      };
      return pickedFileRef.current;
    },
    saveItemWithFile: async (input) => {
      const pickedFile = pickedFileRef.current;
      if (!pickedFile || pickedFile.fileUrl !== input.fileUrl) {
        await saveItem(itemId, input);
        return;
      }
      await uploadOnce(pickedFile);
      const attachment = getAttachment(
        project.id,
        await saveItem(itemId, input),
      );
      // The uploaded file becomes this phone's offline copy.
      if (attachment)
        await files.moveFile(source, attachment.path).catch(reportError);
    },
  };
};
