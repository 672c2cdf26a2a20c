/** Mounted once inside the navigator while someone is signed in. */
export function PushNotifier(): null {
  return null;
}
