import { findMembership, isAssignable } from "@chalkline/common/rules/members";
import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  invitationRequestSchema,
  roleRequestSchema,
} from "@chalkline/common/schemas/projects";
import type {
  Membership,
  Project,
} from "@chalkline/common/schemas/records/projects";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { findRecord, listRecords } from "../../database/readRecords";
import { writeRecords } from "../../database/writeRecords";
import { INVITATION_JOB } from "../../queue/invitations";
import { enqueueJob } from "../../queue/jobQueue";
import { requirePermission, requireProjectAccess } from "../access";
import { getCaller, getUserId } from "../auth/middleware";
import { countAttempt } from "../auth/rateLimits";
import { HttpError } from "../errors";
import { findOrCreateUser } from "../me/users";
import { getOrganizationOwner } from "../projects/organizations";
import { getIdParam, type Handlers } from "../request";
import { buildMembership } from "./memberships";

const updateMembership = (
  database: Database,
  project: Project,
  membershipId: string,
  changes: Partial<Membership>,
): Promise<Membership> =>
  writeRecords(
    database,
    project.organizationId,
    async ({ transaction, storeRecord }) => {
      const membership = await findRecord(
        transaction,
        "memberships",
        membershipId,
      );
      // A repeated removal succeeds; any other change needs a current member.
      if (
        membership?.projectId !== project.id ||
        (membership.status === "removed" && changes.status !== "removed")
      )
        throw new HttpError(
          404,
          "not_found",
          `membership ${membershipId} is not in this project`,
        );

      const updatedMembership = { ...membership, ...changes };
      const owner = await getOrganizationOwner(
        transaction,
        project.organizationId,
      );
      if (
        membership.userId === owner.id &&
        (updatedMembership.role !== "manager" ||
          updatedMembership.status !== "active")
      ) {
        throw new HttpError(
          422,
          "owner_required",
          "The organization's owner is a manager of all its projects",
        );
      }
      return storeRecord("memberships", updatedMembership);
    },
  );

export const createMemberHandlers = (
  context: ServerContext,
): Handlers<"inviteMember" | "changeRole" | "removeMember"> => {
  const { database } = context;
  return {
    inviteMember: async (request, response) => {
      const { user: inviter } = getCaller(request);
      const { project } = await requireProjectAccess(
        database,
        inviter.id,
        getIdParam(request),
        canManageProject,
      );
      const { email, role } = invitationRequestSchema.parse(request.body);
      await countAttempt(context, "invitationsPerUser", inviter.id);
      const invitee = await findOrCreateUser(database, email, inviter.language);

      const membership = await writeRecords(
        database,
        project.organizationId,
        async ({ transaction, storeRecord }) => {
          const existingMembership = findMembership(
            await listRecords(transaction, "memberships", project.id),
            invitee.id,
          );
          if (isAssignable(existingMembership))
            throw new HttpError(
              422,
              "already_member",
              "The address already has a membership in this project",
            );

          const invitation = buildMembership(invitee, {
            projectId: project.id,
            role,
            status: "invited",
          });
          const id = existingMembership?.id ?? invitation.id;
          await enqueueJob(context, transaction, INVITATION_JOB, {
            membershipId: id,
            inviterId: inviter.id,
          });
          return storeRecord("memberships", { ...invitation, id });
        },
      );
      response.status(201).json(membership);
    },

    changeRole: async (request, response) => {
      const { project } = await requireProjectAccess(
        database,
        getUserId(request),
        getIdParam(request),
        canManageProject,
      );
      const changes = roleRequestSchema.parse(request.body);
      response.json(
        await updateMembership(
          database,
          project,
          getIdParam(request, "membershipId"),
          changes,
        ),
      );
    },

    removeMember: async (request, response) => {
      const membershipId = getIdParam(request, "membershipId");
      const { project, actor } = await requireProjectAccess(
        database,
        getUserId(request),
        getIdParam(request),
      );
      if (membershipId !== actor.id) requirePermission(actor, canManageProject);
      await updateMembership(database, project, membershipId, {
        status: "removed",
      });
      response.sendStatus(204);
    },
  };
};
