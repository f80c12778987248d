import type { ReactElement } from "react";

import { Icon, ListCard, ListRow } from "@/design-system";
import { useRecordDeletion, type RecordDeletion } from "@/shared/hooks/useRecordDeletion";

interface DeleteRowProps extends RecordDeletion {
  projectId: string;
  label: string;
}

/** The last row of an editor, whose header has no room for a menu. */
export function DeleteRow({ projectId, label, ...deletion }: DeleteRowProps): ReactElement {
  const requestDeletion = useRecordDeletion(projectId);
  return (
    <ListCard>
      <ListRow
        title={label}
        titleColor="error"
        leading={<Icon name="trash-outline" color="error" />}
        onPress={() => requestDeletion(deletion)}
      />
    </ListCard>
  );
}
