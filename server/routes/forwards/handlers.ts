import assert from "node:assert";
import { buildNoteDocument } from "@chalkline/common/documents/buildNoteDocument";
import { canInspect } from "@chalkline/common/rules/permissions";
import { forwardRequestSchema } from "@chalkline/common/schemas/forward";
import { eq } from "drizzle-orm";
import type { Request } from "express";
import type { ServerContext } from "../../context";
import { findRecord } from "../../database/readRecords";
import { users, type UserRow } from "../../database/schema/accounts";
import type { ForwardRow } from "../../database/schema/forwards";
import { acceptForward, requireForwardable } from "../../forward/acceptForward";
import { findForward, listDispatches } from "../../forward/forwardRows";
import { getPdfFileName, loadNoteSource } from "../../forward/noteSource";
import {
  retryDispatch,
  skipAwaitedPhotos,
} from "../../forward/retryDispatches";
import { sendPdfPreview } from "../../pdf/renderPdf";
import { requireNoteAccess } from "../access";
import { getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { getIdParam, type Handlers } from "../request";

export const createForwardHandlers = (
  context: ServerContext,
): Handlers<"previewPdf" | "forwardNote" | "skipPhotos" | "retryDispatch"> => {
  const { database, getNow } = context;

  const loadCaller = async (request: Request): Promise<UserRow> => {
    const [user] = await database
      .select()
      .from(users)
      .where(eq(users.id, getUserId(request)));
    assert(user);
    return user;
  };

  /** Throws 422 once the forward's note is voided, or no longer serious. */
  const requireForward = async (
    request: Request,
    forwardId: string,
  ): Promise<ForwardRow> => {
    const forward = await findForward(database, forwardId);
    if (!forward)
      throw new HttpError(
        404,
        "not_found",
        `forward ${forwardId} does not exist`,
      );
    const { note } = await requireNoteAccess(
      database,
      getUserId(request),
      forward.noteId,
      canInspect,
    );
    requireForwardable(note);
    return forward;
  };

  return {
    previewPdf: async (request, response) => {
      const { id: userId, language } = await loadCaller(request);
      const { note } = await requireNoteAccess(
        database,
        userId,
        getIdParam(request),
        canInspect,
      );
      requireForwardable(note);
      const source = await loadNoteSource(database, {
        projectId: note.projectId,
        noteId: note.id,
        language,
      });
      await sendPdfPreview(
        context,
        response,
        buildNoteDocument(source, source.note, getNow()),
        getPdfFileName(source),
      );
    },

    forwardNote: async (request, response) => {
      const sender = await loadCaller(request);
      const { project, note } = await requireNoteAccess(
        database,
        sender.id,
        getIdParam(request),
        canInspect,
      );
      const dispatches = await acceptForward(
        context,
        { project, note, sender },
        forwardRequestSchema.parse(request.body),
      );
      response.status(202).json({ dispatches });
    },

    skipPhotos: async (request, response) => {
      const forward = await requireForward(request, getIdParam(request));
      await skipAwaitedPhotos(context, forward);
      response
        .status(202)
        .json({ dispatches: await listDispatches(database, forward) });
    },

    retryDispatch: async (request, response) => {
      const dispatchId = getIdParam(request);
      const dispatch = await findRecord(database, "dispatches", dispatchId);
      if (!dispatch)
        throw new HttpError(
          404,
          "not_found",
          `dispatch ${dispatchId} does not exist`,
        );
      const forward = await requireForward(request, dispatch.forwardId);
      await retryDispatch(context, forward, dispatchId);
      response
        .status(202)
        .json({ dispatches: await listDispatches(database, forward) });
    },
  };
};
