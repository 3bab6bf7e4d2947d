import { DomainError } from '@airfield/domain/errors/DomainError';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../../services.ts';

export interface AccessTokenClaims {
  userId: string;
  sessionId: string;
  expiresAt: string;
}

export function signAccessToken({ jwtSecret }: Services, claims: AccessTokenClaims): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setExpirationTime(new Date(claims.expiresAt))
    .sign(Buffer.from(jwtSecret));
}

export async function verifyAccessToken(
  { jwtSecret, clock }: Services,
  token: string,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      token,
      Buffer.from(jwtSecret),
      {
        algorithms: ['HS256'],
        requiredClaims: ['sub', 'sid', 'exp'],
        currentDate: new Date(clock.getNow()),
      },
    );
    return {
      userId: payload.sub,
      sessionId: payload.sid,
      expiresAt: new Date(payload.exp * 1000).toISOString(),
    };
  } catch {
    throw new DomainError('unauthenticated', 'the access token is invalid or expired');
  }
}
