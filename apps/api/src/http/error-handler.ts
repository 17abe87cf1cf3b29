import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseFault, DISK_FULL, metLock, type DatabaseFault } from '../db/database';
import { fieldsOf, HttpError, invalid, tooLarge, UNREADABLE } from './errors';
import { quotaReached } from './limit-error';
import { sentenceFor } from './refusals';

/** Triggers refuse with this SQLSTATE, the reason as the message, and the error code as the hint. */
const REFUSED_BY_TRIGGER = 'CB409';
/** The message is a `Shortfall` as JSON. */
const OVER_QUOTA = 'CB429';
/** Lost connections, shutdowns, time limits and exhausted resources: all worth a retry. */
const PASSING_FAULT =
  /^(08|53|57|25P03|40001|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/;
const NO_ROOM = [DISK_FULL, 'ENOSPC', 'EDQUOT'];
/** node-postgres gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|Client has encountered|timeout exceeded when)/;
const DATE_OUT_OF_RANGE = /^2200[789]$/;

const isPassing = ({ code, message }: DatabaseFault) =>
  PASSING_FAULT.test(code ?? '') || LOST_CONNECTION.test(message);

function fromValidation({ validation = [], validationContext }: FastifyError) {
  const problems = validation.map(({ instancePath, message = 'This is not valid.' }) => {
    return { field: instancePath.slice(1).replaceAll('/', '.'), message };
  });
  return invalid(fieldsOf(problems, validationContext));
}

function toRefusal(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 413) return tooLarge('This is too large to send.');
  if (error.statusCode === 400) return invalid(UNREADABLE);
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'bad_request', error.message);
  }
  const fault: DatabaseFault = databaseFault(error) ?? error;
  if (fault.code === REFUSED_BY_TRIGGER) {
    return new HttpError(409, fault.hint ?? 'wrong_state', sentenceFor(fault.message));
  }
  if (fault.code === OVER_QUOTA) return quotaReached(JSON.parse(fault.message));
  if (DATE_OUT_OF_RANGE.test(fault.code ?? '')) return invalid({ body: 'A date is out of range.' });
  if (NO_ROOM.includes(fault.code ?? '')) {
    return new HttpError(
      503,
      'disk_full',
      "The server's disk is full. Try again once there is room.",
    );
  }
  if (metLock(error)) {
    return new HttpError(503, 'unavailable', 'Someone else is changing this. Try again soon.');
  }
  if (isPassing(fault)) {
    return new HttpError(503, 'unavailable', 'Callboard is briefly unavailable. Try again.');
  }
  return new HttpError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** Gives the reply the error's status, and returns its body. */
export function errorBody(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields, details, headers } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'failed');
  reply.code(status).headers(headers).type('application/json').header('cache-control', 'no-store');
  return JSON.stringify({ code, message, fields, ...details });
}

export const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) =>
  reply.send(errorBody(error, request, reply));
