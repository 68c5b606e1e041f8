import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { FIRST_YEAR, type SeasonId } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import type { ViewerToken } from '../ports';

/** Checks what a caller sent, and names the first thing that is wrong with it. */
export function parseInput<T>(schema: ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message } = { path: [], message: '' }] = result.error.issues;
  throw new Failure('badRequest', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

export const paramOf = (request: FastifyRequest, name: string): string =>
  (request.params as Record<string, string | undefined>)[name] ?? '';

export function parseSeason(written: string): SeasonId {
  if (written === 'demo') return written;
  if (!/^\d{4}$/.test(written)) {
    throw new Failure('badRequest', `"${written}" is not a season. Give a year such as 2026, or "demo".`);
  }
  const [year, lastYear] = [Number(written), new Date().getUTCFullYear() + 1];
  if (year >= FIRST_YEAR && year <= lastYear) return year;
  throw new Failure('unknown', `There is no ${year} season here. Give a year from ${FIRST_YEAR} to ${lastYear}.`);
}

/** The route's `:year`. */
export const seasonOf = (request: FastifyRequest): SeasonId => parseSeason(paramOf(request, 'year'));

/** A whole number in the route, such as a session's key. */
export function keyOf(request: FastifyRequest, name: string): number {
  const written = paramOf(request, name);
  if (/^-?\d{1,15}$/.test(written)) return Number(written);
  throw new Failure('badRequest', `The ${name} must be a whole number, not "${written}".`);
}

export const tokenOf = (request: FastifyRequest): ViewerToken =>
  /^Bearer +([\w.~+/=-]+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
