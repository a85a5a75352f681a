<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signed in</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>Returning to Hourwell…</p>
    <script>
      new BroadcastChannel('sign-in').postMessage(location.search);
    </script>
  </body>
</html>
