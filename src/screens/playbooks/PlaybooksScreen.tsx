export function PlaybooksScreen(): null {
  return null;
}
