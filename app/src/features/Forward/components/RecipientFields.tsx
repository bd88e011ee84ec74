import { Chip } from "@app/components/Chip";
import { MultiSelectField } from "@app/components/MultiSelectField";
import { Section } from "@app/components/Section";
import { TextField } from "@app/components/TextField";
import { useAssigneeOptions } from "@app/hooks/useRecordOptions";
import { useCollection } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  listRecentAddresses,
  parseAddresses,
} from "@chalkline/common/forward/addresses";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ForwardForm } from "../hooks/useForwardForm";

export const RecipientFields = ({
  form: { values, setValues, errors },
}: {
  form: ForwardForm;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const memberOptions = useAssigneeOptions(() => false).flatMap(
    ({ value, ...option }) => (value === null ? [] : [{ ...option, value }]),
  );
  const dispatches = useCollection("dispatches");
  const recentAddresses = useMemo(
    () => listRecentAddresses(dispatches),
    [dispatches],
  );
  const { addresses, invalidParts } = parseAddresses(values.addressText);
  const suggestedAddresses = recentAddresses.filter(
    (address) => !addresses.includes(address),
  );

  const renderChips = (
    chipAddresses: string[],
    isSelected: boolean,
  ): ReactNode => (
    <View style={shared.chipRow}>
      {chipAddresses.map((address) => (
        <Chip
          key={address}
          label={address}
          icon={isSelected ? "close" : "plus"}
          isSelected={isSelected}
          onPress={() => {
            setValues({
              addressText: [
                ...toggleValue(addresses, address),
                ...invalidParts,
              ].join("; "),
            });
          }}
        />
      ))}
    </View>
  );

  return (
    <>
      <MultiSelectField
        label={t("forward.form.members")}
        options={memberOptions}
        values={values.userIds}
        onChange={(userIds) => {
          setValues({ userIds });
        }}
      />
      <View>
        <TextField
          label={t("forward.form.addresses")}
          hint={t("forward.form.addressesHint")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={values.addressText}
          error={errors.addressText}
          onChange={(addressText) => {
            setValues({ addressText });
          }}
        />
        {renderChips(addresses, true)}
      </View>
      {suggestedAddresses.length > 0 && (
        <Section title={t("forward.form.recent")}>
          {renderChips(suggestedAddresses, false)}
        </Section>
      )}
    </>
  );
};
