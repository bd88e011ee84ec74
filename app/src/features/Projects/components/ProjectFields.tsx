import { DateField } from "@app/components/DateField";
import { SelectField } from "@app/components/SelectField";
import { TextField } from "@app/components/TextField";
import { useDevice } from "@app/context/RuntimeContext";
import type { Form } from "@app/hooks/useForm";
import { useLanguage } from "@app/hooks/useLanguage";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDateTime } from "@chalkline/common/format/dates";
import { formatTimeZone } from "@chalkline/common/format/timeZones";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useProjectStyles } from "../styles/useProjectStyles";

const TimeZoneField = ({
  value,
  onChange,
}: {
  value: string;
  onChange: (timeZone: string) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const styles = useProjectStyles();
  const shared = useSharedStyles();
  const language = useLanguage();
  const device = useDevice();
  const options = useMemo(
    () =>
      // The first two may be aliases, which the list of canonical names lacks.
      [
        ...new Set([
          value,
          device.getTimeZone(),
          ...Intl.supportedValuesOf("timeZone"),
        ]),
      ].map((timeZone) => ({
        value: timeZone,
        label: formatTimeZone(timeZone, t),
      })),
    [value, device, t],
  );

  return (
    <View style={shared.tightColumn}>
      <SelectField
        label={t("projects.timeZone")}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Text variant="bodySmall" style={styles.fieldHint}>
        {t("projects.timeZoneHint", {
          time: formatDateTime(device.getNow().toISOString(), value, language),
        })}
      </Text>
    </View>
  );
};

type ProjectValues = Record<"name" | "code" | "startDate" | "timeZone", string>;

/** The fields that the Project form and Project settings share. */
export const ProjectFields = ({
  getFieldProps,
}: Pick<Form<ProjectValues>, "getFieldProps">): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("projects.name")}
        autoCapitalize="words"
        {...getFieldProps("name")}
      />
      <TextField
        label={t("projects.code")}
        hint={t("projects.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getFieldProps("code")}
      />
      <DateField
        label={t("projects.startDate")}
        {...getFieldProps("startDate")}
      />
      <TimeZoneField {...getFieldProps("timeZone")} />
    </>
  );
};
