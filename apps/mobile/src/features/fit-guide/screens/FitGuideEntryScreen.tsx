export function FitGuideEntryScreen(): null {
  return null;
}
