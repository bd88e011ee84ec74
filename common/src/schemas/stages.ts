import { z } from "zod";
import { createTextSchema, idSchema } from "./fields";
import { MAX_CODE_LENGTH, MAX_STAGE_NAME_LENGTH } from "./limits";

export const stageInputSchema = z.object({
  code: createTextSchema(MAX_CODE_LENGTH),
  name: createTextSchema(MAX_STAGE_NAME_LENGTH).min(1),
});

export const createStageRequestSchema = stageInputSchema.extend({
  id: idSchema,
  parentId: idSchema.nullish(),
});
