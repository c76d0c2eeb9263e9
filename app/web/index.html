<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2B4D21" />
    <meta
      name="description"
      content="Precios de referencia y mercado agrícola del Ecuador."
    />
    <title>Feria</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #2b4d21;
      }
      /* A wide window shows the app at a phone's width. */
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
      }
      #root:empty::before {
        content: 'Feria';
        margin: auto;
        font: 700 40px sans-serif;
        color: #fff;
      }
      @media (min-width: 481px) {
        body {
          background: #1a2f14;
        }
      }
      /* A list under a pushed screen must keep its size, or it mounts every row and loses its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
