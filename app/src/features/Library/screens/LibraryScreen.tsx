import { EmptyState } from "@app/components/EmptyState";
import { IconButton } from "@app/components/IconButton";
import { MenuButton } from "@app/components/MenuButton";
import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { useProject } from "@app/context/ProjectContext";
import { useCollection } from "@app/hooks/useReplica";
import { canManageProject } from "@chalkline/common/rules/permissions";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadAllSheet } from "../components/list/DownloadAllSheet";
import { LibraryBrowser } from "../components/list/LibraryBrowser";
import { NewItemButton } from "../components/list/NewItemButton";
import { StarterTemplatesButton } from "../components/list/StarterTemplatesButton";
import { useLibrarySearch } from "../hooks/useLibrarySearch";

const EmptyLibrary = (): ReactNode => {
  const { t } = useTranslation();
  const isManager = canManageProject(useProject().actor);
  const { isLoading } = useLibrarySearch("");
  if (isLoading) return <SkeletonList />;
  return (
    <>
      <EmptyState
        icon="bookshelf"
        title={t("library.list.empty")}
        message={t(
          isManager
            ? "library.list.emptyHintForManager"
            : "library.list.emptyHint",
        )}
      >
        {isManager && <StarterTemplatesButton />}
      </EmptyState>
      <NewItemButton kind="standard" />
    </>
  );
};

export const LibraryScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, actor } = useProject();
  const hasItems = useCollection("libraryItems").length > 0;
  const [showsDownloads, setShowsDownloads] = useState(false);

  return (
    <Screen
      title={t("common.tabs.library")}
      subtitle={project.name}
      actions={
        <>
          {hasItems && (
            <IconButton
              icon="cloud-download-outline"
              label={t("library.downloads.title")}
              onPress={() => {
                setShowsDownloads(true);
              }}
            />
          )}
          <MenuButton
            title={t("common.tabs.library")}
            items={[
              canManageProject(actor) && {
                icon: "delete-restore",
                title: t("library.deletion.list"),
                onPress: () => {
                  navigation.navigate("DeletedLibraryItems");
                },
              },
            ]}
          />
        </>
      }
    >
      {hasItems ? <LibraryBrowser /> : <EmptyLibrary />}
      {showsDownloads && (
        <DownloadAllSheet
          onClose={() => {
            setShowsDownloads(false);
          }}
        />
      )}
    </Screen>
  );
};
