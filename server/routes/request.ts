import { idSchema } from "@chalkline/common/schemas/fields";
import type { Request, RequestHandler } from "express";
import { HttpError } from "./errors";

/** A resource's request handlers, by name. */
export type Handlers<Name extends string> = Record<Name, RequestHandler>;

/** Returns the UUID in the path parameter `name`. */
export const getIdParam = (request: Request, name = "id"): string => {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success)
    throw new HttpError(
      400,
      "invalid_request",
      `path parameter ${name} is not a UUID`,
    );
  return result.data;
};
