export function EventSheet(): null {
  return null;
}
