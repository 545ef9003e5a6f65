<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Arriero workbench</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./workbench.css" />
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
