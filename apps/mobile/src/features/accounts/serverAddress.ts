import { z } from 'zod';

const SERVER_ADDRESS_PATTERN = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(\/[^\s?#]*)?$/i;

/** Converts what a user types to a base URL, or to null if it is no address. The scheme defaults to HTTPS. */
export function parseServerAddress(address: string): string | null {
  const [, scheme = 'https', host, port = '', path = ''] = SERVER_ADDRESS_PATTERN.exec(address.trim()) ?? [];
  return host ? `${scheme}://${host}${port}`.toLowerCase() + path.replace(/\/+$/, '') : null;
}

export const serverUrlSchema = z
  .string()
  .overwrite((address) => parseServerAddress(address) ?? '')
  .min(1, 'Enter your server’s address, such as ops.airport.org.');
