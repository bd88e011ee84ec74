import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  libraryItemInputSchema,
  starterTemplatesRequestSchema,
} from "@chalkline/common/schemas/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import type { Request } from "express";
import type { ServerContext } from "../../context";
import { findRecord } from "../../database/readRecords";
import { writeRecords } from "../../database/writeRecords";
import { requireProjectAccess } from "../access";
import { getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { getIdParam, type Handlers } from "../request";
import { isInProjectLibrary, saveItem, type LibraryWriter } from "./saveItem";
import { addStarterTemplates } from "./starterTemplates";

export const createLibraryHandlers = ({
  database,
  getNow,
}: ServerContext): Handlers<
  "saveItem" | "deleteItem" | "restoreItem" | "addStarterTemplates"
> => {
  /** Runs `work` for a manager of the project, under the organization's lock. */
  const writeLibrary = async <Result>(
    request: Request,
    work: (writer: LibraryWriter) => Promise<Result>,
  ): Promise<Result> => {
    const { project } = await requireProjectAccess(
      database,
      getUserId(request),
      getIdParam(request),
      canManageProject,
    );
    return writeRecords(database, project.organizationId, (writer) =>
      work({ ...writer, project, now: getNow().toISOString() }),
    );
  };

  const setItemDeleted = (
    request: Request,
    isDeleted: boolean,
  ): Promise<LibraryItem> =>
    writeLibrary(
      request,
      async ({ transaction, storeRecord, project, now }) => {
        const itemId = getIdParam(request, "itemId");
        const item = await findRecord(transaction, "libraryItems", itemId);
        if (!item || !isInProjectLibrary(item, project))
          throw new HttpError(
            404,
            "not_found",
            `library item ${itemId} is not in this project`,
          );
        if (isDeleted === (item.deletedAt !== null)) return item;
        return storeRecord("libraryItems", {
          ...item,
          deletedAt: isDeleted ? now : null,
        });
      },
    );

  return {
    saveItem: async (request, response) => {
      response.json(
        await writeLibrary(request, (writer) =>
          saveItem(
            writer,
            getIdParam(request, "itemId"),
            libraryItemInputSchema.parse(request.body),
          ),
        ),
      );
    },

    deleteItem: async (request, response) => {
      await setItemDeleted(request, true);
      response.sendStatus(204);
    },

    restoreItem: async (request, response) => {
      response.json(await setItemDeleted(request, false));
    },

    addStarterTemplates: async (request, response) => {
      const { language } = starterTemplatesRequestSchema.parse(request.body);
      response
        .status(201)
        .json(
          await writeLibrary(request, (writer) =>
            addStarterTemplates(writer, language),
          ),
        );
    },
  };
};
