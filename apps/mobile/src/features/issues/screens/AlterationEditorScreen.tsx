export function AlterationEditorScreen(): null {
  return null;
}
