export function DaysOffSheet(): null {
  return null;
}
