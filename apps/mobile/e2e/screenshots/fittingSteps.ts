import type { TFunction } from "i18next";

import type { ProjectRecords } from "@/domain/journal";

import type { AppDriver } from "../support/AppDriver";

export async function openRound(
  app: AppDriver,
  t: TFunction,
  records: ProjectRecords,
  round: number
): Promise<void> {
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressText(t("vocabulary.round", { round }));
}
