<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Divan</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        user-select: none;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
      /* On a phone a covered screen keeps its layout, and so its lists keep their position. */
      [role='main'] [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
