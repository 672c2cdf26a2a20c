<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="theme-color"
      content="#ECF1F3"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#171717"
      media="(prefers-color-scheme: dark)" />
    <title>Crewline</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Crewline needs JavaScript.</noscript>
    <div id="root">
      <!-- Shown until the script has come. The mark is Lucide's "hard-hat", ISC License. -->
      <main class="starting">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path
            d="M10 10V5a1 1 0 0 1 1-1h2a1 1 0 0 1 1 1v5M14 6a6 6 0 0 1 6 6v3M4 15v-3a6 6 0 0 1 6-6" />
          <rect x="2" y="15" width="20" height="4" rx="1" />
        </svg>
        <h1>Crewline</h1>
        <div role="progressbar" aria-label="Loading"></div>
        <a href="">Try again · <span lang="es">Reintentar</span></a>
      </main>
    </div>
  </body>
</html>
