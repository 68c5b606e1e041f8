import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seal, unseal } from './sealedBytes';

it('gives back what was sealed, and refuses it changed, cut short or zeroed', () => {
  const damage = fc.property(
    fc.uint8Array({ maxLength: 99 }),
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    (bytes, place, bits) => {
      const sealed = seal(bytes);
      const at = place % sealed.length;
      expect(unseal(sealed)).toEqual(bytes);
      expect(() => unseal(sealed.map((byte, index) => (index === at ? byte ^ bits : byte)))).toThrow();
      expect(() => unseal(sealed.slice(0, at))).toThrow();
      expect(() => unseal(new Uint8Array(sealed.length))).toThrow();
    },
  );
  fc.assert(damage, { seed: 1 });
});
