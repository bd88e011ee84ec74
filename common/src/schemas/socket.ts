import { z } from "zod";

const socketFrameSchema = z.object({ event: z.string(), data: z.unknown() });

/** Returns `undefined` unless `text` is JSON of the form `{event, data}`. */
export const parseSocketFrame = (
  text: string,
): z.infer<typeof socketFrameSchema> | undefined => {
  try {
    return socketFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
};
