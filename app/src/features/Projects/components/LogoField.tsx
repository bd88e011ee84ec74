import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { IconButton } from "@app/components/IconButton";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import type { Action } from "@app/hooks/useAction";
import { useIsOnline } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { LIGHT_COLORS } from "@chalkline/common/theme/colors";
import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator, Icon, Text } from "react-native-paper";
import type { LogoSource } from "../hooks/useLogoUpload";
import { fetchLogo } from "../services/logoFiles";
import { useProjectStyles } from "../styles/useProjectStyles";

const LogoImage = ({ logoUrl }: { logoUrl: string }): ReactNode => {
  const { t } = useTranslation();
  const styles = useProjectStyles();
  const session = useSession();
  const projectId = useProject().project.id;
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    fetchLogo(session, projectId, logoUrl)
      .then(session.device.files.getMediaUri)
      .then(setUri, () => {
        setUri(null);
      });
  }, [session, projectId, logoUrl, isOnline]);

  if (uri === undefined)
    return <ActivityIndicator color={LIGHT_COLORS.accent} />;
  if (uri === null)
    return (
      <Icon source="cloud-off-outline" size={28} color={LIGHT_COLORS.outline} />
    );
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t("projects.logo.title")}
      contentFit="contain"
      style={styles.logo}
    />
  );
};

interface LogoFieldProps {
  logoUrl: string | null;
  upload: Action<[LogoSource]>;
  onRemove: () => void;
}

const LogoPreview = ({
  logoUrl,
  upload,
}: Omit<LogoFieldProps, "onRemove">): ReactNode => {
  if (upload.isRunning)
    return <ActivityIndicator color={LIGHT_COLORS.accent} />;
  if (!logoUrl)
    return (
      <Icon source="image-outline" size={28} color={LIGHT_COLORS.outline} />
    );
  return <LogoImage key={logoUrl} logoUrl={logoUrl} />;
};

export const LogoField = ({
  logoUrl,
  upload,
  onRemove,
}: LogoFieldProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useProjectStyles();
  const shared = useSharedStyles();
  return (
    <Section title={t("projects.logo.title")}>
      <Card>
        <View style={shared.row}>
          <View style={styles.logoFrame}>
            <LogoPreview logoUrl={logoUrl} upload={upload} />
          </View>
          <Text variant="bodySmall" style={[shared.fill, shared.mutedText]}>
            {t("projects.logo.hint")}
          </Text>
          {logoUrl && (
            <IconButton
              icon="delete-outline"
              label={t("projects.logo.remove")}
              onPress={onRemove}
            />
          )}
        </View>
        <Notice tone="error" message={upload.errorMessage} />
        <View style={shared.wrappingRow}>
          <Button
            mode="contained-tonal"
            icon="image-multiple-outline"
            label={t("projects.logo.fromGallery")}
            style={shared.grow}
            onPress={() => {
              upload.run("gallery");
            }}
          />
          <Button
            mode="contained-tonal"
            icon="folder-outline"
            label={t("projects.logo.fromFiles")}
            style={shared.grow}
            onPress={() => {
              upload.run("files");
            }}
          />
        </View>
      </Card>
    </Section>
  );
};
