import { requireOptionalNativeModule, type NativeModule } from 'expo';
import type { Fold } from '../types/fold';

type FoldModule = InstanceType<typeof NativeModule<{ onFoldChange(event: { fold: Fold | null }): void }>>;

/** Only Android builds have the module in modules/fold; without it, the device counts as one that does not fold. */
export function watchFold(onChange: (fold: Fold | null) => void): () => void {
  const subscription = requireOptionalNativeModule<FoldModule>('Fold')?.addListener('onFoldChange', ({ fold }) =>
    onChange(fold ?? null),
  );
  return () => subscription?.remove();
}
