export function FitGuideScreen(): null {
  return null;
}
