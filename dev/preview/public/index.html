<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plumbmark preview</title>
    <link rel="icon" href="/favicon.png" />
  </head>
  <body>
    <div id="shell"></div>
    <div id="root"></div>
  </body>
</html>
