<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Amaina</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel" lang="en" aria-label="Development panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
