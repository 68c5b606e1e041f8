export function LockPanel(_props: { reason: 'live' | 'archive' }): null {
  return null;
}
