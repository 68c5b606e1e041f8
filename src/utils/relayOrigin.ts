import { DEFAULT_RELAY_PORT } from '../constants/relay';

/** The origin in an address as people type or paste it. A bare host gets plain HTTP and the relay's usual port. */
export function parseRelayOrigin(typed: string): string | null {
  const text = typed.trim();
  const bare = !text.includes('://');
  try {
    const { protocol, username, password, port, host } = new URL(bare ? `http://${text}` : text);
    if (!['http:', 'https:'].includes(protocol) || username || password || /\s/.test(text)) return null;
    const portless = bare && !port && !/:80(\/|$)/.test(text);
    return `${protocol}//${host}${portless ? `:${DEFAULT_RELAY_PORT}` : ''}`;
  } catch {
    return null;
  }
}
