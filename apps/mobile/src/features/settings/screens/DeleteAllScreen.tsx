import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/navigation/types";
import { DeleteAllForm } from "@/shared/backup/DeleteAllForm";
import { ScreenHeader } from "@/shared/components/ScreenHeader";

export function DeleteAllScreen({ navigation }: ScreenProps<"DeleteAll">): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t("backup.deleteAll.title")} />
      <DeleteAllForm onBackUp={() => navigation.navigate("Backup")} />
    </>
  );
}
