<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles.css" />
    <title>Lintel</title>
  </head>
  <body>
    <main id="root"></main>
    <aside
      id="notifications"
      aria-label="Notifications"
      aria-live="polite"
    ></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
