const CHECK_EVERY_MS = 60 * 60_000;

/**
 * Installs the service worker, which downloads each new release in the background.
 * A page that nobody has touched reloads into it. Any other may hold typed text,
 * so it carries on with the script that it has, and the next start is the new release.
 */
export function followReleases(): void {
  if (!('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  let touched = false;
  for (const type of ['pointerdown', 'keydown', 'click', 'input']) {
    window.addEventListener(type, () => (touched = true), {
      capture: true,
      once: true,
    });
  }

  let installed = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (installed && !touched) location.reload();
    installed = true;
  });

  function check(): void {
    workers
      .register('/app/serviceWorker.js')
      .then(registration => registration.update())
      // With no signal, the next check will do.
      .catch(() => undefined);
  }

  check();
  setInterval(check, CHECK_EVERY_MS);
  window.addEventListener('online', check);
}
