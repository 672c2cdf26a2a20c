import type {HttpClient} from './http';

/** Uses up an address's tries at a password and at a six-digit code, as anyone who knows it can. */
export async function lockOut(
  {anonymous}: {anonymous: HttpClient},
  email: string,
): Promise<void> {
  for (let guess = 0; guess < 10; guess++) {
    await anonymous.post('/auth/login', {email, password: 'a guess'});
    await anonymous.post('/auth/code/verify', {email, code: '12345'});
  }
}
