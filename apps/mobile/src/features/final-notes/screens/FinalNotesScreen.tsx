export function FinalNotesScreen(): null {
  return null;
}
