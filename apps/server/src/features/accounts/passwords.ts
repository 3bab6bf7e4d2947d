import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are OWASP's recommendation: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal whether a user exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
