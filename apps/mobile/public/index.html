<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#09090B" />
    <title>Callboard</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #000;
        color: #fff;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Callboard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
