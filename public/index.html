<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#081D2C" />
    <title>Live Timing</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #081d2c;
        scrollbar-color: #1a4a6e transparent;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon.svg') center / 160px no-repeat;
      }
      * {
        scrollbar-width: thin;
      }
      #swipe-through {
        touch-action: pan-x !important;
      }
      :focus-visible {
        outline: 2px solid #f9fafb;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
