const BLOCK_BYTES = 32_000;
const LINE_FEED = 10;

/** A stream's text, a few whole lines at a time, so that it is never held twice, as bytes and as text. */
export function* blocksOf(bytes: Uint8Array): Generator<string, void> {
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(LINE_FEED, start + BLOCK_BYTES) + 1 || bytes.length;
    yield new TextDecoder().decode(bytes.subarray(start, (start = end)));
  }
}
