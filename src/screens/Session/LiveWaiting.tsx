export function LiveWaiting(): null {
  return null;
}
