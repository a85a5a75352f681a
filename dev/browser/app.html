<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hourwell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body class="app">
    <main id="root"></main>
    <aside id="panel" class="panel floating" aria-label="Phone controls" hidden></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
