import { useState } from "react";
import { v4 as createUuid } from "uuid";

import type { ProjectRecords } from "@/domain/journal";
import { copyProject } from "@/domain/projectCopy";
import { useServices } from "@/services/DeviceServices";

/** Returns an unsaved copy of `source`, made once so that its IDs are the same in every render. */
export function useProjectCopy(source: ProjectRecords | undefined): ProjectRecords | undefined {
  const { clock } = useServices();
  const [copy] = useState(
    () =>
      source &&
      copyProject(source, { now: clock.now().toISOString(), createId: () => createUuid() })
  );
  return copy;
}
