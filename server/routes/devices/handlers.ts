import { deviceRequestSchema } from "@chalkline/common/schemas/push";
import { and, eq, ne } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { devices } from "../../database/schema/devices";
import { runTransaction } from "../../database/transaction";
import { getCaller } from "../auth/middleware";
import type { Handlers } from "../request";

export const createDeviceHandlers = ({
  database,
  getNow,
}: ServerContext): Handlers<"registerDevice"> => ({
  registerDevice: async (request, response) => {
    const device = {
      ...deviceRequestSchema.parse(request.body),
      sessionId: getCaller(request).sessionId,
      registeredAt: getNow(),
    };
    await runTransaction(database, async (transaction) => {
      // After a sign-out without a connection, the phone's earlier session still has the token.
      if (device.pushToken)
        await transaction
          .delete(devices)
          .where(
            and(
              eq(devices.pushToken, device.pushToken),
              ne(devices.sessionId, device.sessionId),
            ),
          );
      await transaction
        .insert(devices)
        .values(device)
        .onConflictDoUpdate({ target: devices.sessionId, set: device });
    });
    response.sendStatus(204);
  },
});
