import { Chip } from "@app/components/Chip";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import type { Form } from "@app/hooks/useForm";
import { useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  describeSharing,
  type ItemFormValues,
} from "@chalkline/common/library/itemForm";
import { LIBRARY_SCOPES } from "@chalkline/common/schemas/library";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export const ScopeField = ({
  form: { values, setValues },
}: {
  form: Form<ItemFormValues>;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const records = useReplica((state) => state.records);
  return (
    <Section title={t("library.fields.scope")}>
      <View style={shared.chipRow}>
        {LIBRARY_SCOPES.map((scope) => (
          <Chip
            key={scope}
            label={t(`library.scopes.${scope}`)}
            isSelected={scope === values.scope}
            onPress={() => {
              setValues({ scope });
            }}
          />
        ))}
      </View>
      <Notice
        tone="info"
        message={
          values.scope === "organization"
            ? describeSharing(records, values.standardIds, t)
            : null
        }
      />
    </Section>
  );
};
