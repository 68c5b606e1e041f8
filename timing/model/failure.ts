import { z } from 'zod';

/** Why the relay could not answer, with the HTTP status that goes with each reason. */
export const FAILURE_STATUS = {
  badRequest: 400,
  /** The viewer's own token was refused: the only code on which the app deletes it. */
  tokenRefused: 401,
  /** The sport asks for a sign-in, and the viewer sent no token. */
  signInNeeded: 401,
  foreignOrigin: 403,
  /** No such season, meeting, session or circuit. */
  unknown: 404,
  notPublished: 404,
  tooLarge: 413,
  tooManyRequests: 429,
  internal: 500,
  /** The sport refuses the relay's network address. */
  addressBlocked: 502,
  upstreamFailed: 502,
  upstreamTimeout: 504,
} as const;
export type FailureCode = keyof typeof FAILURE_STATUS;

/** The body of every failed call. The app translates `code`; `message` is for people who read logs. */
export const failureSchema = z.object({
  code: z.enum(Object.keys(FAILURE_STATUS) as FailureCode[]),
  message: z.string(),
});

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
  }
}
