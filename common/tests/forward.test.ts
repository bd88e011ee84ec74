import { listRecentAddresses, parseAddresses } from "../src/forward/addresses";
import { describeForwardErrors, getInitialValues } from "../src/forward/form";
import { hashNoteContent } from "../src/forward/rules";
import { createRecordIndex } from "../src/records/recordIndex";
import { getTranslator } from "../src/translations/i18n";

describe("parseAddresses", () => {
  it.each([
    "Name <a@example.com>; B@example.com",
    "a@example.com,b@example.com",
    "a@example.com b@example.com",
    "a@example.com\r\nb@example.com\r\n",
    "a@example.com\tb@example.com;;",
    '"Doe; Ann @ Site" <a@example.com>, Roe, Bob <b@example.com>',
    "Ann (Site office) <a@example.com> Bob<b@example.com>",
    "Ann (a@example.com), Bob [mailto:b@example.com]",
    "mailto:a@example.com; 'b@example.com'.",
    "a@example.com <a@example.com>; A@EXAMPLE.COM; b@example.com",
    "\u202Aa@example.com\u202C\u00A0b@example.com\u200B",
    "张伟 <a@example.com>；b＠example.com",
  ])("reads both addresses in %j", (text) => {
    expect(parseAddresses(text)).toEqual({
      addresses: ["a@example.com", "b@example.com"],
      invalidParts: [],
    });
  });

  it("keeps an apostrophe and a plus sign inside an address", () => {
    expect(parseAddresses("o'neil+site@example.com").addresses).toEqual([
      "o'neil+site@example.com",
    ]);
  });

  it.each([
    ["a@example", "a@example"],
    ["a@example.com; Bob Roe", "Bob Roe"],
    ["ann doe@example.com", "ann"],
    ["Ann <a.example.com>", "a.example.com"],
    ["bob.example.com, Ann <a@example.com>", "bob.example.com"],
  ])("reports the invalid part of %j", (text, expectedPart) => {
    expect(parseAddresses(text).invalidParts).toEqual([expectedPart]);
  });
});

it("lists as recent only the external addresses that were reached, newest first", () => {
  const dispatches = [
    { recipient: "old@example.com" },
    { recipient: "new@example.com" },
    { recipient: "new@example.com" },
    { recipient: "typo@example.com", state: "failed" },
    { recipient: "member@example.com", recipientUserId: "member" },
    { recipient: "" },
  ].map((fields, version) => ({
    state: "sent",
    recipientUserId: null,
    version,
    ...fields,
  }));

  expect(listRecentAddresses(dispatches)).toEqual([
    "new@example.com",
    "old@example.com",
  ]);
});

describe("hashNoteContent", () => {
  const hashWithPhotos = (kinds) => {
    const notePhotos = kinds.map((kind) => ({
      id: kind,
      noteId: "note",
      kind,
      remoteUrl: `/media/${kind}`,
      annotations: [],
      version: 1,
      deletedAt: null,
    }));
    return hashNoteContent(createRecordIndex({ notePhotos }), { id: "note" });
  };

  it("changes with a new photo of the finding", () => {
    expect(hashWithPhotos(["finding"])).not.toBe(hashWithPhotos([]));
  });

  it("ignores a repair photo", () => {
    expect(hashWithPhotos(["repair"])).toBe(hashWithPhotos([]));
  });
});

describe("the forward form", () => {
  const memberships = [
    { userId: "active", status: "active", invitedEmail: "active@example.com" },
    {
      userId: "removed",
      status: "removed",
      invitedEmail: "removed@example.com",
    },
  ];
  const describeErrors = (values) =>
    describeForwardErrors(
      {
        userIds: [],
        addressText: "",
        channelChoice: "both",
        message: "",
        ...values,
      },
      memberships,
      getTranslator("en"),
    );

  it("does not preselect a removed assignee", () => {
    expect(
      getInitialValues({ assigneeId: "removed" }, memberships, []).userIds,
    ).toEqual([]);
  });

  it("requires a recipient", () => {
    expect(describeErrors({})).toEqual({
      addressText: "Choose a member or enter an address",
    });
  });

  it("names the limit of 20 recipients", () => {
    const addressText = Array.from(
      { length: 21 },
      (_, index) => `a${index}@example.com`,
    ).join();

    expect(describeErrors({ addressText })).toEqual({
      addressText: "A forward can go to up to 20 people",
    });
  });

  it("rejects chat alone for an external address", () => {
    expect(
      describeErrors({
        addressText: "removed@example.com",
        channelChoice: "chat",
      }),
    ).toHaveProperty("channelChoice");
  });

  it("accepts chat alone for a member's typed address", () => {
    expect(
      describeErrors({
        addressText: "Active@example.com",
        channelChoice: "chat",
      }),
    ).toEqual({});
  });
});
