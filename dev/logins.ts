/** The password of everyone in the demo organisation. No shipped bundle may hold it. */
export const DEMO_PASSWORD = 'kauri-demo-2027';

export const DEMO_LOGINS = {
  worker: 'tama@example.com',
  leader: 'jo@example.com',
  'region manager': 'ravi@example.com',
  'base manager': 'mere@example.com',
  'people team': 'ngaire@example.com',
  admin: 'alex@example.com',
} as const;
