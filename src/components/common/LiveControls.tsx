export function LiveControls(): null {
  return null;
}
