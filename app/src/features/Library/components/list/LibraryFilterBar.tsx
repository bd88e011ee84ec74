import { Chip } from "@app/components/Chip";
import { OptionSheet } from "@app/components/OptionSheet";
import { useCollection } from "@app/hooks/useReplica";
import {
  listTags,
  type LibraryFilter,
} from "@chalkline/common/library/filterItems";
import { LIBRARY_SCOPES } from "@chalkline/common/schemas/library";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ChipBar } from "../ChipBar";

export const LibraryFilterBar = ({
  filter,
  onChange,
}: {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const items = useCollection("libraryItems");
  const [isChoosingTag, setIsChoosingTag] = useState(false);
  return (
    <>
      <ChipBar>
        <Chip
          icon="tag-outline"
          label={filter.tag ?? t("library.list.tag")}
          isSelected={filter.tag !== null}
          onPress={() => {
            Keyboard.dismiss();
            setIsChoosingTag(true);
          }}
        />
        {LIBRARY_SCOPES.map((scope) => (
          <Chip
            key={scope}
            label={t(`library.scopes.${scope}`)}
            isSelected={scope === filter.scope}
            onPress={() => {
              onChange({
                ...filter,
                scope: scope === filter.scope ? null : scope,
              });
            }}
          />
        ))}
      </ChipBar>
      {isChoosingTag && (
        <OptionSheet
          title={t("library.list.tag")}
          options={[
            { value: null, label: t("library.list.allTags") },
            ...listTags(items).map((tag) => ({ value: tag, label: tag })),
          ]}
          selectedValues={[filter.tag]}
          onSelect={(tag) => {
            setIsChoosingTag(false);
            onChange({ ...filter, tag });
          }}
          onClose={() => {
            setIsChoosingTag(false);
          }}
        />
      )}
    </>
  );
};
