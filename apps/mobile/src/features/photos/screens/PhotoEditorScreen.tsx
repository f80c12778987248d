export function PhotoEditorScreen(): null {
  return null;
}
