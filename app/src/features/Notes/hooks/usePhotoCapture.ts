import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import type { Draft } from "@chalkline/common/drafts/draft";
import { useState } from "react";
import { capturePhotos } from "../services/capturePhotos";
import { useDraftStore } from "./useDraft";

export interface PhotoCapture {
  takePhoto: () => void;
  pickPhotos: (maxCount: number) => void;
  /** Save must wait while this is true, or it would leave the new photos out. */
  isCapturing: boolean;
  isPermissionDenied: boolean;
  errorMessage: string | null;
}

export const usePhotoCapture = (pristineDraft: Draft): PhotoCapture => {
  const session = useSession();
  const drafts = useDraftStore();
  const { camera } = session.device;
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const capture = useAction(
    async (openPicker: () => Promise<string[] | "denied">) => {
      setIsPermissionDenied(
        !(await capturePhotos(session, drafts, pristineDraft, openPicker)),
      );
    },
  );

  return {
    takePhoto: () => {
      capture.run(camera.takePhoto);
    },
    pickPhotos: (maxCount) => {
      capture.run(() => camera.pickPhotos(maxCount));
    },
    isCapturing: capture.isRunning,
    isPermissionDenied,
    errorMessage: capture.errorMessage,
  };
};
