import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { ReactNode } from "react";
import { Text } from "react-native-paper";

interface ProjectSubtitleProps extends Pick<Project, "name" | "code"> {
  organizationName: string | undefined;
}

export const ProjectSubtitle = ({
  name,
  code,
  organizationName,
}: ProjectSubtitleProps): ReactNode => {
  const shared = useSharedStyles();
  // An organization that was given no name has that of its first project.
  const parts = [code, organizationName !== name && organizationName].filter(
    Boolean,
  );
  return (
    parts.length > 0 && (
      <Text variant="bodyMedium" numberOfLines={2} style={shared.mutedText}>
        {parts.join(" · ")}
      </Text>
    )
  );
};
