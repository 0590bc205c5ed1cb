export function RecentsScreen(): null {
  return null;
}
