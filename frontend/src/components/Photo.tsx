import { getMarkupStrokes } from "@chalkline/common/photos/markup";
import { fitSize, type Size } from "@chalkline/common/photos/size";
import type { MediaVariant } from "@chalkline/common/schemas/media";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface PhotoProps {
  photo: NotePhoto;
  label: string;
  bounds: Size;
  /** The original when left out. */
  variant?: MediaVariant;
}

/** An uncropped photo with its markup. */
export const Photo = ({
  photo,
  label,
  bounds,
  variant,
}: PhotoProps): ReactNode => {
  const { t } = useTranslation();
  const { width, height, remoteUrl } = photo;
  if (!remoteUrl)
    return (
      <span className="notice info">{`${label}: ${t("notes.photos.notUploaded")}`}</span>
    );
  return (
    <svg
      className="photo"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${width} ${height}`}
      {...fitSize(photo, bounds)}
    >
      <image
        href={variant ? `${remoteUrl}?variant=${variant}` : remoteUrl}
        width={width}
        height={height}
      />
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        {getMarkupStrokes(photo).map((stroke) => (
          <path key={stroke.stroke} {...stroke} />
        ))}
      </g>
    </svg>
  );
};
