import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { useReplica } from "@app/hooks/useReplica";
import { formatCitation } from "@chalkline/common/format/library";
import { listStandards } from "@chalkline/common/library/templates";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { KIND_ICONS } from "../kindIcons";
import { LibraryPicker } from "../LibraryPicker";
import { RemovableRow } from "../RemovableRow";

const ATTACHABLE_KINDS = ["standard", "reference"] as const;

interface StandardsFieldProps {
  value: string[];
  onChange: (standardIds: string[]) => void;
  error?: string;
}

export const StandardsField = ({
  value,
  onChange,
  error,
}: StandardsFieldProps): ReactNode => {
  const { t } = useTranslation();
  const standards = listStandards(
    useReplica((state) => state.records),
    value,
  );
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Section title={t("library.fields.standardIds")}>
      {standards.length > 0 && (
        <Card isPadded={false}>
          {standards.map((standard) => (
            <RemovableRow
              key={standard.id}
              icon={KIND_ICONS[standard.kind]}
              title={formatCitation(standard)}
              onRemove={() => {
                onChange(toggleValue(value, standard.id));
              }}
            />
          ))}
        </Card>
      )}
      <Notice tone="error" message={error ?? null} />
      <Button
        mode="outlined"
        icon="plus"
        label={t("library.editor.addStandard")}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
      />
      {isPicking && (
        <LibraryPicker
          title={t("library.editor.addStandard")}
          kinds={ATTACHABLE_KINDS}
          onSelect={({ id }) => {
            onChange([...new Set([...value, id])]);
          }}
          onClose={() => {
            setIsPicking(false);
          }}
        />
      )}
    </Section>
  );
};
