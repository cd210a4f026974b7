<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Divan control page</title>
    <script src="/dev/control-page.js" defer></script>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: flex-start;
        gap: 24px;
        margin: 24px;
        background: #2b2320;
        color: #ede0dc;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        flex: none;
        border: 8px solid #0c0908;
        border-radius: 32px;
      }
      main {
        flex: 1 1 360px;
        columns: 360px;
        column-gap: 16px;
      }
      section {
        display: grid;
        gap: 10px;
        margin-bottom: 16px;
        padding: 16px;
        border-radius: 20px;
        background: #181210;
        break-inside: avoid;
      }
      h2,
      p {
        margin: 0;
      }
      h2 {
        font-size: 16px;
      }
      p {
        color: #d8c2bb;
      }
      .row {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 8px;
      }
      button,
      input {
        padding: 8px 14px;
        border: 1px solid #53433e;
        border-radius: 999px;
        background: #251e1c;
        color: inherit;
        font: inherit;
      }
      button {
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.4;
        cursor: default;
      }
      button[aria-pressed='true'] {
        background: #ffb599;
        color: #5a1c00;
      }
    </style>
  </head>
  <body></body>
</html>
