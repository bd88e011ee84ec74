import { IconButton } from "@app/components/IconButton";
import { MenuButton } from "@app/components/MenuButton";
import { showToast } from "@app/components/Toast";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { getItemScope } from "@chalkline/common/library/filterItems";
import {
  createCopyValues,
  describeSharing,
  getItemValues,
} from "@chalkline/common/library/itemForm";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLibraryActions } from "../../hooks/useLibraryActions";

/** A manager's header buttons for an item that is not deleted. */
export const ItemActions = ({ item }: { item: LibraryItem }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { client } = useSession();
  const { saveItem, deleteItem } = useLibraryActions();
  const scope = getItemScope(item);

  const sharing = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("library.sharing.title"),
      message: describeSharing(
        client.store.getState().records,
        item.standardIds,
        t,
      ),
      confirmLabel: t("common.share"),
    });
    if (!isConfirmed) return;
    await saveItem(item.id, { ...getItemValues(item), scope: "organization" });
    showToast(t("library.sharing.done"));
  }, "toast");

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("library.deletion.title"),
      message: t(`library.deletion.message.${scope}`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteItem(item.id);
    showToast(t("library.deletion.done"));
    if (navigation.isFocused()) navigation.goBack();
  }, "toast");

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() => {
          navigation.navigate("LibraryItemEditor", {
            itemId: item.id,
            initialValues: getItemValues(item),
          });
        }}
      />
      <MenuButton
        title={item.title}
        items={[
          {
            icon: "content-copy",
            title: t("library.detail.duplicate"),
            onPress: () => {
              navigation.navigate("LibraryItemEditor", {
                initialValues: createCopyValues(item, t),
              });
            },
          },
          scope === "project" && {
            icon: "domain",
            title: t("library.sharing.action"),
            onPress: sharing.run,
          },
          {
            icon: "delete-outline",
            title: t("common.delete"),
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
    </>
  );
};
