import { describeError } from "../src/translations/describeError";
import { english } from "../src/translations/en";
import { spanish } from "../src/translations/es";
import { getTranslator } from "../src/translations/i18n";

const mapPlaceholders = (texts) =>
  typeof texts === "string"
    ? [...new Set(texts.match(/(?<=\{\{)\w+/g))].sort()
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [
          key,
          mapPlaceholders(value),
        ]),
      );

it("uses the same placeholders in both languages", () => {
  expect(mapPlaceholders(spanish)).toEqual(mapPlaceholders(english));
});

it("leaves translation syntax in a user's text as it is", () => {
  const label = "$t(common.save) {{label}}";

  expect(getTranslator("en")("notes.conflict.inList", { label })).toContain(
    label,
  );
});

it("describes an unknown error code in plain words", () => {
  expect(
    describeError({ code: "constructor", message: "" }, getTranslator("en")),
  ).toBe("Something went wrong. Please try again.");
});
