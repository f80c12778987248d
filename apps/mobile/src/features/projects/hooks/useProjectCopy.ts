import { useMemo } from "react";
import { v4 as createUuid } from "uuid";

import type { ProjectRecords } from "@/domain/journal";
import { copyProject } from "@/domain/projectCopy";
import { useServices } from "@/services/DeviceServices";

/** Returns a copy of `source` that is not in the journal. */
export function useProjectCopy(source: ProjectRecords | undefined): ProjectRecords | undefined {
  const { clock } = useServices();
  return useMemo(() => {
    const context = { now: clock.now().toISOString(), createId: () => createUuid() };
    return source && copyProject(source, context);
  }, [source, clock]);
}
