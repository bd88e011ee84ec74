import { isOpen, isSeriousOrUrgent } from "@chalkline/common/rules/noteState";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { sendChatMessage } from "../testing/chat";
import { postForward, waitForDispatches } from "../testing/forwards";
import { requireSuccess } from "../testing/http";
import { pullRecords } from "../testing/notes";
import type { TestUser } from "../testing/serverControl";

const FORWARDS = [
  {
    externalAddress: "safety@northgate.example",
    message: "Please keep everyone clear of this area until it is made safe.",
    reply: "It is cordoned off. My crew starts on it first thing tomorrow.",
  },
  {
    externalAddress: "office@keel-engineers.example",
    message: "The engineer has a copy. Can you give me a date for the repair?",
    reply:
      "The materials are ordered. I will confirm the date when they arrive.",
  },
];

interface DemoTeam {
  serverUrl: string;
  projectId: string;
  manager: TestUser;
  inspector: TestUser;
  contractors: TestUser[];
}

const seedForward = async (
  { serverUrl, inspector }: DemoTeam,
  note: Note,
  assignee: TestUser,
  { externalAddress, message, reply }: (typeof FORWARDS)[number],
): Promise<void> => {
  await requireSuccess(
    postForward(inspector, note, {
      channels: ["chat", "email"],
      recipients: [{ userId: assignee.id }, { email: externalAddress }],
      message,
    }),
  );
  await waitForDispatches(inspector, note);
  await sendChatMessage(serverUrl, assignee, { chatId: note.id, text: reply });
};

/** Forwards the newest serious notes, each with its assignee's reply, and starts the project chat. */
export const seedConversations = async (team: DemoTeam): Promise<void> => {
  const { serverUrl, projectId, manager, inspector, contractors } = team;
  const { notes } = await pullRecords(inspector, projectId);
  const seriousNotes = notes
    .filter(
      (note) =>
        isOpen(note) && isSeriousOrUrgent(note) && note.assigneeId !== null,
    )
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  for (const [index, forward] of FORWARDS.entries()) {
    const note = seriousNotes[index];
    const assignee = contractors.find(({ id }) => id === note?.assigneeId);
    if (note && assignee) await seedForward(team, note, assignee, forward);
  }

  await sendChatMessage(serverUrl, inspector, {
    chatId: projectId,
    text: "I walk the facades tomorrow. Tell me if anything is ready for a check.",
  });
  await sendChatMessage(serverUrl, manager, {
    chatId: projectId,
    text: "The mobile crane comes at nine, so please keep the north gate clear.",
  });
};
