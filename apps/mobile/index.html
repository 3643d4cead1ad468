<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <title>Book Box</title>
    <link rel="icon" href="./assets/icon.png" />
    <link rel="preload" href="./assets/fonts/Geist-Regular.ttf" as="font" crossorigin />
    <link rel="preload" href="./assets/fonts/Geist-SemiBold.ttf" as="font" crossorigin />
    <link rel="preload" href="./assets/fonts/GeistMono-Medium.ttf" as="font" crossorigin />
    <link rel="preload" href="./assets/fonts/SpaceGrotesk-SemiBold.ttf" as="font" crossorigin />
    <link rel="stylesheet" href="./assets/web.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.web.js"></script>
  </body>
</html>
