/** What the link in a code email holds. */
export interface SignInLink {
  server: string;
  email: string;
  code: string;
}

/** Null for any other link. */
export function readSignInLink(url: string): SignInLink | null {
  const [, server, fragment] =
    /^(https?:\/\/[^/?#]+)\/app\/sign-in\b[^#]*#(.*)/i.exec(url) ?? [];
  const values = new URLSearchParams(fragment);
  const [email, code] = [values.get('email'), values.get('code')];
  return server && email && code ? {server, email, code} : null;
}

/** A code box also takes the whole link, which a mail filter may have wrapped in one of its own. */
export function codeIn(typed: string): string {
  return /code(?:=|%3D)(\d{20,})/i.exec(typed)?.[1] ?? typed;
}
