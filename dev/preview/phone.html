<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../packages/design-tokens/logo.svg" />
    <title>Waypost</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      input[type='date'] {
        padding: 12px;
        font-size: 16px;
      }
      .camera {
        flex: 1;
        background: radial-gradient(#55606f, #11141d);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
