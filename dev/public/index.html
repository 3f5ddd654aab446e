<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Connected Health Tracker</title>
    <link rel="stylesheet" href="/bench.css" />
  </head>
  <body>
    <div id="root" role="main"></div>
    <aside id="bench" aria-label="Device bench"></aside>
  </body>
</html>
