<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>EV Logbook</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: light-dark(#f3f6f4, #0c1310);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A desktop window shows the app at phone width. The transform confines fixed-position sheets to it. */
      @media (min-width: 500px) and (pointer: fine) {
        html {
          background: light-dark(#d8e0db, #233029);
        }
        body {
          width: 390px;
          margin: 0 auto;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
