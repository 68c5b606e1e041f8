import { MAX_NESTING } from '../../timing/feed/merge';
import { Failure } from '../../timing/model/failure';
import type { Archive, ViewerToken } from '../ports';
import { messageOf } from '../runtime/log';

/** Read from the text, since parsing a megabyte of brackets takes fifty of memory. */
function nestsTooDeep(json: string): boolean {
  let depth = 0;
  let quoted = false;
  for (let at = 0; at < json.length && depth <= MAX_NESTING; at++) {
    const sign = json[at];
    if (sign === '\\') at++;
    else if (sign === '"') quoted = !quoted;
    else if (!quoted) depth += sign === '[' || sign === '{' ? 1 : sign === ']' || sign === '}' ? -1 : 0;
  }
  return depth > MAX_NESTING;
}

/** An index or keyframe file, or null when it is not published. */
export async function readJson(archive: Archive, path: string, token: ViewerToken): Promise<unknown> {
  const file = await archive.read(path, token);
  if (!file) return null;
  const json = new TextDecoder().decode(file);
  if (nestsTooDeep(json))
    throw new Failure('tooLarge', `${path} nests deeper than the limit of ${MAX_NESTING} levels.`);
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Failure('upstreamFailed', `${path} is not valid JSON: ${messageOf(error)}`);
  }
}
