<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>School Pickup needs JavaScript. School Pickup necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
