<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hourwell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body class="workbench">
    <main><iframe src="./app.html" title="Hourwell"></iframe></main>
    <aside id="panel" class="panel" aria-label="Phone controls"></aside>
  </body>
</html>
