import type { TFunction } from "i18next";
import { RefusalError } from "../client/errors";
import type { DeletionInput, OwnedOrganization } from "../schemas/deletion";

/** The chosen successor's user id, by organization id. */
export type SuccessorChoices = Record<string, string>;

/** Returns what the deletion of its owner means for an organization. */
export const describeOwnership = (
  { name, projectCount, candidates }: OwnedOrganization,
  t: TFunction,
): string =>
  candidates.length === 0
    ? t("deletion.companyDeleted", { name, count: projectCount })
    : t("deletion.chooseSuccessor", { name });

export interface DeletionPlan {
  /** What the user confirms. */
  message: string;
  input: DeletionInput;
}

/** Throws `successor_required` unless `choices` has a candidate for each organization that has any. */
export const planDeletion = (
  organizations: OwnedOrganization[],
  choices: SuccessorChoices,
  t: TFunction,
): DeletionPlan => {
  const successorUserIds: SuccessorChoices = {};
  const outcomes = organizations.map((organization) => {
    if (organization.candidates.length === 0)
      return describeOwnership(organization, t);
    const successor = organization.candidates.find(
      ({ userId }) => userId === choices[organization.id],
    );
    if (!successor)
      throw new RefusalError({
        code: "successor_required",
        message: `choices names no candidate of organization ${organization.id}`,
      });
    successorUserIds[organization.id] = successor.userId;
    return t("deletion.companyTransferred", {
      name: organization.name,
      successor: successor.displayName ?? successor.email,
    });
  });
  return {
    message: [...outcomes, t("deletion.irreversible")].join(" "),
    input: { successorUserIds },
  };
};
