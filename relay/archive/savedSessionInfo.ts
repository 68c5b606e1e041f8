import { firstSessionInfo } from '../../timing/feed/sessionInfo';
import type { Archive } from '../ports';
import { blocksOf } from './blocks';
import { STREAM_SUFFIX } from './paths';
import { readJson } from './readJson';

/** What a folder's session says of itself, unchecked. The keyframe comes second, as it can name the next session. */
export async function savedSessionInfo(archive: Archive, sessionPath: string): Promise<unknown> {
  const stream = await archive.read(`${sessionPath}SessionInfo${STREAM_SUFFIX}`, null);
  const [opening = ''] = stream ? blocksOf(stream) : [];
  return firstSessionInfo(opening) ?? readJson(archive, `${sessionPath}SessionInfo.json`, null);
}
