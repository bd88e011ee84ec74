import { eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { findRecord } from "../database/readRecords";
import { users } from "../database/schema/accounts";
import { renderInvitationEmail } from "../emails/InvitationEmail";
import { MailRejectedError } from "../emails/mailer";
import { startJobWorker } from "./jobQueue";

export const INVITATION_JOB = {
  name: "send-invitation",
  schema: z.object({ membershipId: z.string(), inviterId: z.string() }),
};

export const startInvitationWorker = (context: ServerContext): Promise<void> =>
  startJobWorker(
    context,
    INVITATION_JOB,
    async ({ membershipId, inviterId }) => {
      const { database, mailer, logger, publicUrl } = context;
      const membership = await findRecord(
        database,
        "memberships",
        membershipId,
      );
      if (!membership || membership.status === "removed") return;
      const project = await findRecord(
        database,
        "projects",
        membership.projectId,
      );
      const [invitee] = await database
        .select()
        .from(users)
        .where(eq(users.id, membership.userId));
      const [inviter] = await database
        .select()
        .from(users)
        .where(eq(users.id, inviterId));
      if (!project || !invitee || !inviter) return;

      const content = await renderInvitationEmail({
        language: invitee.language,
        inviterName: inviter.displayName ?? inviter.email,
        projectName: project.name,
        role: membership.role,
        publicUrl,
      });
      try {
        await mailer.send({
          ...content,
          to: invitee.email,
          replyTo: inviter.email,
        });
      } catch (error) {
        if (!(error instanceof MailRejectedError)) throw error;
        logger.warn({ error, membershipId }, "Invitation e-mail was rejected");
      }
    },
  );
