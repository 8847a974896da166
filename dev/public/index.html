<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Plumbleaf</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        /* The stack navigator leaves a fixed height behind when the error boundary unmounts it. */
        height: 100% !important;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #222222;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
