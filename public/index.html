<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#303334" />
    <title>Dayrondo</title>
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <script>
      // Wakes the browser's storage while the app's code is still loading.
      indexedDB.databases();
    </script>
    <style>
      html {
        background: #303334;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        z-index: -1;
        inset: 0;
        background: url('/icons/emblem.svg') center / 132px no-repeat;
      }
      * {
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#405df0, #9db0ff);
        outline-offset: -2px;
      }
      /* A second line, or the ring would vanish on a control that is filled with its colour. */
      :focus-visible:not(input, textarea, [tabindex='-1']) {
        box-shadow: inset 0 0 0 4px light-dark(#ffffff, #303334);
      }
    </style>
  </head>
  <body>
    <noscript>Dayrondo needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="splash"></div>
  </body>
</html>
