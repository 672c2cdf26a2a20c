/** For `toMatchObject`: a reply with this status, and this error code or these field problems. */
export function refusal(
  status: number,
  cause: string | Record<string, string>,
): object {
  const error = typeof cause === 'string' ? {code: cause} : {fields: cause};
  return {status, body: {error}};
}
