<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sirocco plug-in host</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/host.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/host/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
