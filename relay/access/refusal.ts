import { Failure } from '../../timing/model/failure';
import { VERSION } from '../runtime/packageFiles';

export const SPORT_ORIGIN = 'https://livetiming.formula1.com';

/** The relay says what it is, and poses as no other client. */
export const USER_AGENT = `live-f1-timing/${VERSION}`;

/** Whether a failure is about who asked, so that someone else might succeed. */
export const isAboutToken = (error: unknown): boolean =>
  error instanceof Failure && (error.code === 'tokenRefused' || error.code === 'signInNeeded');
