export function CopyProjectScreen(): null {
  return null;
}
