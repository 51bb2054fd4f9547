import {type IncomingMessage, STATUS_CODES} from 'node:http';
import type {Duplex} from 'node:stream';
import {ApiError} from '../errors.js';

/** Returns the `token` of an upgrade request for `/live`, or an empty string if it has none. */
export function getLiveToken({url = ''}: IncomingMessage): string {
  const [path, query] = url.split('?');
  if (path !== '/live') {
    throw new ApiError('NOT_FOUND', 'Only /live accepts an upgrade.');
  }
  return new URLSearchParams(query).get('token') ?? '';
}

/** Answers an upgrade request with the status and the JSON body that a route would send. */
export function refuseUpgrade(socket: Duplex, error: ApiError): void {
  const {status, code, message, details} = error;
  const body = JSON.stringify({code, message, ...details});
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  socket.end(lines.join('\r\n'), () => socket.destroy());
}
