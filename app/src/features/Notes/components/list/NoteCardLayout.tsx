import { Card } from "@app/components/Card";
import { IconLabel } from "@app/components/IconLabel";
import { SyncBadge } from "@app/features/Sync/components/SyncBadge";
import { useRecord } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import type { SyncState } from "@chalkline/common/client/outbox/syncState";
import type { DraftFields, DraftPhoto } from "@chalkline/common/drafts/draft";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useListStyles } from "../../styles/useListStyles";
import { Photo } from "../photos/Photo";

interface NoteCardLayoutProps extends Pick<
  DraftFields,
  "title" | "stageId" | "location"
> {
  photo: DraftPhoto | undefined;
  syncState: SyncState;
  /** A further line under the stage and location. */
  detail?: ReactNode;
  labels: ReactNode;
  onPress: () => void;
}

/** The card that notes and drafts share. */
export const NoteCardLayout = ({
  title,
  stageId,
  location,
  photo,
  syncState,
  detail,
  labels,
  onPress,
}: NoteCardLayoutProps): ReactNode => {
  const styles = useListStyles();
  const colors = useColors();
  const stage = useRecord("stages", stageId);
  return (
    <Card isPadded={false} onPress={onPress}>
      <View style={styles.cardContent}>
        <View style={styles.cardBody}>
          {photo ? (
            <Photo photo={photo} variant="thumbnail" style={styles.thumbnail} />
          ) : (
            <View style={styles.thumbnail}>
              <Icon
                source="text-box-outline"
                size={28}
                color={colors.outline}
              />
            </View>
          )}
          <View style={styles.cardText}>
            <Text variant="titleMedium" numberOfLines={2}>
              {title}
            </Text>
            {stage && (
              <IconLabel
                icon="file-tree-outline"
                label={formatStageLabel(stage)}
              />
            )}
            {location && (
              <IconLabel icon="map-marker-outline" label={location} />
            )}
            {detail}
          </View>
        </View>
        <View style={styles.cardFooter}>
          {labels}
          <View style={styles.syncBadge}>
            <SyncBadge state={syncState} />
          </View>
        </View>
      </View>
    </Card>
  );
};
