<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F5F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E0F12" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f5f5f2;
        -webkit-font-smoothing: antialiased;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0e0f12;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Visual Assistant needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
