import { hash, randomBytes } from 'node:crypto';

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** 256 random bits, which need no salt and no slow hash when stored. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}
