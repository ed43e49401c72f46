<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Nightjar</title>
  </head>
  <body>
    <div id="root">
      <p style="margin: 40vh auto; font-family: system-ui; text-align: center">
        Starting Nightjar…
      </p>
    </div>
  </body>
</html>
