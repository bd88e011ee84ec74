import type { AppSession } from "@app/app/session";
import { localAlerts } from "@app/storage/schema/alerts";
import {
  alertDeliveryListSchema,
  alertDeliverySchema,
  type AlertDelivery,
} from "@chalkline/common/schemas/alerts";
import { eq } from "drizzle-orm";
import { z } from "zod";

const localDeliverySchema = alertDeliverySchema.extend({
  /** The id of the scheduled notification, until the system has shown it. */
  scheduledId: z.string().optional(),
});
export type LocalDelivery = z.infer<typeof localDeliverySchema>;

/**
 * Returns the deliveries that this phone has shown. A past `sentAt` is no proof:
 * Android delays a notification without the exact-alarm permission.
 */
export const readShownDeliveries = async (
  { database, device }: AppSession,
  projectId: string,
  now: Date,
): Promise<AlertDelivery[]> => {
  const [row] = await database.runTransaction((transaction) =>
    transaction
      .select()
      .from(localAlerts)
      .where(eq(localAlerts.projectId, projectId)),
  );
  const pendingIds = new Set<string | undefined>(
    await device.notifications.listScheduledIds(),
  );
  return z
    .array(localDeliverySchema)
    .parse(row?.deliveries ?? [])
    .filter(
      ({ sentAt, scheduledId }) =>
        sentAt <= now && !pendingIds.has(scheduledId),
    )
    .map(({ activityId, start, sentAt }) => ({ activityId, start, sentAt }));
};

export const storeLocalDeliveries = async (
  { database }: AppSession,
  projectId: string,
  deliveries: LocalDelivery[],
): Promise<void> => {
  await database.runTransaction((transaction) =>
    transaction
      .insert(localAlerts)
      .values({ projectId, deliveries })
      .onConflictDoUpdate({
        target: localAlerts.projectId,
        set: { deliveries },
      }),
  );
};

/** Returns none when the request fails: a repeated alert does less harm than a missed one. */
export const fetchPushedDeliveries = async (
  { api }: AppSession,
  projectId: string,
): Promise<AlertDelivery[]> => {
  try {
    const { deliveries } = await api.request({
      method: "GET",
      path: `/projects/${projectId}/pushed-alerts`,
      schema: alertDeliveryListSchema,
    });
    return deliveries;
  } catch {
    return [];
  }
};
