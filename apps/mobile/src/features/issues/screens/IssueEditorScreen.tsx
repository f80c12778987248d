export function IssueEditorScreen(): null {
  return null;
}
