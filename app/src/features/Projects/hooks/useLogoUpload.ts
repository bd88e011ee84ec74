import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import type { DeviceServices } from "@app/device/services";
import { useAction, type Action } from "@app/hooks/useAction";
import { RefusalError } from "@chalkline/common/client/errors";
import { uploadLogo } from "../services/logoFiles";

export type LogoSource = "gallery" | "files";

/** Returns `undefined` when the user cancels. */
const pickImageUri = async (
  { camera, documents }: DeviceServices,
  source: LogoSource,
): Promise<string | undefined> => {
  if (source === "files")
    return (
      await documents.pickDocument(["image/png", "image/jpeg", "image/webp"])
    )?.uri;
  const uris = await camera.pickPhotos(1);
  if (uris === "denied")
    throw new RefusalError({
      code: "gallery_denied",
      message: "The photo library permission was denied",
    });
  return uris[0];
};

export const useLogoUpload = (
  onUploaded: (logoUrl: string) => void,
): Action<[LogoSource]> => {
  const session = useSession();
  const { project } = useProject();
  return useAction(async (source: LogoSource) => {
    const uri = await pickImageUri(session.device, source);
    if (uri) onUploaded(await uploadLogo(session, project.id, uri));
  });
};
