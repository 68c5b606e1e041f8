import { MAX_NESTING } from '../../timing/feed/merge';
import { Failure } from '../../timing/model/failure';
import type { Archive, ViewerToken } from '../ports';
import { messageOf } from '../runtime/log';

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((part) => nestsDeeperThan(levels - 1, part)));

/** An index or keyframe file, or null when it is not published. */
export async function readJson(archive: Archive, path: string, token: ViewerToken): Promise<unknown> {
  const file = await archive.read(path, token);
  if (!file) return null;
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder().decode(file));
  } catch (error) {
    throw new Failure('upstreamFailed', `${path} is not valid JSON: ${messageOf(error)}`);
  }
  if (nestsDeeperThan(MAX_NESTING, value)) {
    throw new Failure('tooLarge', `${path} nests deeper than the limit of ${MAX_NESTING} levels.`);
  }
  return value;
}
