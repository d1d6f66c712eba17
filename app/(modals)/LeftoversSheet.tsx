export function LeftoversSheet(): null {
  return null;
}
