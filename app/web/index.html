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
    <div id="root"></div>
  </body>
</html>
