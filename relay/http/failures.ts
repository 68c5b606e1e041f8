import type { FastifyError, FastifyReply } from 'fastify';
import { Failure, FAILURE_STATUS } from '../../timing/model/failure';
import type { Log } from '../runtime/log';

function asFailure(error: unknown, log: Log): Failure {
  if (error instanceof Failure) return error;
  const { statusCode = 500, message, stack } = error as FastifyError;
  if (statusCode === 413) return new Failure('tooLarge', message);
  if (statusCode < 500) return new Failure('badRequest', message);
  log.warn(`Unexpected failure: ${stack ?? message}`);
  return new Failure('internal', 'The relay failed. Its console has the details.');
}

/** Every failed call answers `{code, message}`, and is never cached. */
export function sendFailure(reply: FastifyReply, error: unknown, log: Log): FastifyReply {
  const { code, message } = asFailure(error, log);
  if (FAILURE_STATUS[code] === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .code(FAILURE_STATUS[code])
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message });
}
