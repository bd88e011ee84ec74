import { Button } from "@app/components/Button";
import { ListRow } from "@app/components/ListRow";
import { PickerField } from "@app/components/PickerField";
import { SearchField } from "@app/components/SearchField";
import { Sheet } from "@app/components/Sheet";
import { useOverlayStyles } from "@app/components/styles/useOverlayStyles";
import { useCollection } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { suggestTags } from "@chalkline/common/library/suggestions";
import {
  deduplicateTags,
  getTagKey,
  parseTags,
} from "@chalkline/common/rules/stageTags";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { HelperText } from "react-native-paper";

interface TagsFieldProps {
  value: string[];
  onChange: (tags: string[]) => void;
}

const TagSheet = ({
  value,
  onChange,
  onClose,
}: TagsFieldProps & { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const stages = useCollection("stages");
  const items = useCollection("libraryItems");
  const [query, setQuery] = useState("");
  const [offeredTags, setOfferedTags] = useState(() =>
    deduplicateTags([...value, ...suggestTags(stages, items)]),
  );

  const queryKey = getTagKey(query);
  const matchingTags = offeredTags.filter((tag) =>
    getTagKey(tag).includes(queryKey),
  );
  const isNewTag =
    queryKey !== "" && !matchingTags.some((tag) => getTagKey(tag) === queryKey);

  const addTypedTags = (): void => {
    const tags = parseTags(query, offeredTags);
    setOfferedTags(deduplicateTags([...tags, ...offeredTags]));
    setQuery("");
    onChange(deduplicateTags([...value, ...tags]));
  };

  return (
    <Sheet
      title={t("library.fields.stageTags")}
      layout="list"
      onClose={onClose}
      footer={
        <Button
          label={t("common.done")}
          onPress={() => {
            addTypedTags();
            onClose();
          }}
        />
      }
    >
      <View style={styles.sheetSearch}>
        <SearchField
          label={t("library.editor.findTag")}
          value={query}
          onChange={setQuery}
        />
      </View>
      {isNewTag && (
        <ListRow
          icon="plus"
          title={t("library.editor.addTag", { tag: query.trim() })}
          onPress={addTypedTags}
        />
      )}
      {!isNewTag && offeredTags.length === 0 && (
        <ListRow title={t("library.editor.noTags")} />
      )}
      <FlatList
        data={matchingTags}
        keyExtractor={(tag) => tag}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: tag }) => (
          <ListRow
            title={tag}
            isSelected={value.includes(tag)}
            onPress={() => {
              // Otherwise, Done would add the search text as another tag.
              setQuery("");
              onChange(toggleValue(value, tag));
            }}
          />
        )}
      />
    </Sheet>
  );
};

/** Offers the project's stage names and the library's tags, and takes any other typed tag. */
export const TagsField = ({
  value,
  onChange,
  error,
}: TagsFieldProps & { error?: string }): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerField
        label={t("library.fields.stageTags")}
        icon="chevron-down"
        text={value.join(", ") || undefined}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <HelperText
        type={error ? "error" : "info"}
        style={!error && shared.mutedText}
      >
        {error ?? t("library.editor.tagsHint")}
      </HelperText>
      {isOpen && (
        <TagSheet
          value={value}
          onChange={onChange}
          onClose={() => {
            setIsOpen(false);
          }}
        />
      )}
    </View>
  );
};
