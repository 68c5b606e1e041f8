const WORD = 4;
/** Odd, so that a change to any one word always changes the sum. */
const MIXER = 0x9e3779b1;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** By words, since a phone runs this without a JIT while the viewer waits. */
function checksum(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  let sum = ~bytes.length;
  let at = 0;
  for (; at + WORD <= bytes.length; at += WORD) sum = Math.imul(sum ^ (sum >>> 15) ^ view.getInt32(at), MIXER);
  for (; at < bytes.length; at++) sum = Math.imul(sum ^ view.getUint8(at), MIXER);
  return sum;
}

/** Adds a checksum, because a changed digit or a clip cut short would still parse. */
export function seal(bytes: Uint8Array): Uint8Array {
  const sealed = new Uint8Array(bytes.length + WORD);
  sealed.set(bytes);
  viewOf(sealed).setInt32(bytes.length, checksum(bytes));
  return sealed;
}

/** Throws unless the bytes are as they were sealed. */
export function unseal(sealed: Uint8Array): Uint8Array {
  const bytes = sealed.subarray(0, -WORD);
  if (viewOf(sealed).getInt32(bytes.length) !== checksum(bytes)) throw new RangeError('The saved file is damaged');
  return bytes;
}
