export function FlagBar(): null {
  return null;
}
