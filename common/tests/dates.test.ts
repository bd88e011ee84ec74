import { execFileSync } from "node:child_process";
import { formatDateTime, getDateInZone } from "../src/format/dates";

// A process has one time zone, so each zone needs its own.
const evaluateInZone = (timeZone, expression) =>
  execFileSync(
    process.execPath,
    [
      "--import",
      "tsx",
      "--input-type",
      "module",
      "--eval",
      `import * as dates from "@chalkline/common/format/dates"; console.log(${expression});`,
    ],
    { env: { ...process.env, TZ: timeZone }, encoding: "utf8" },
  ).trim();

describe.each(["America/Sao_Paulo", "Pacific/Auckland"])(
  "on a device in %s",
  (timeZone) => {
    it("field case 17: shows a due date of 1 March as 1 March", () => {
      expect(
        evaluateInZone(timeZone, 'dates.formatDate("2027-03-01", "en")'),
      ).toBe("1 Mar 2027");
    });

    it("field case 17: stores a picked 1 March as 1 March, at either end of the day", () => {
      const expression =
        "[0, 23].map((hour) => dates.toCalendarDate(new Date(2027, 2, 1, hour))).join()";

      expect(evaluateInZone(timeZone, expression)).toBe(
        "2027-03-01,2027-03-01",
      );
    });
  },
);

it("takes today's date from the project's time zone", () => {
  expect(getDateInZone("2027-02-28T12:00:00Z", "Pacific/Auckland")).toBe(
    "2027-03-01",
  );
});

it("formats a time in the project's zone and the user's language", () => {
  expect(
    formatDateTime("2027-01-15T02:30:00Z", "America/Sao_Paulo", "es"),
  ).toBe("14 ene 2027, 23:30");
});
