<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title · Roomtape</title>
    <link rel="icon" href="data:," />
    $styles
  </head>
  <body>
    <header>
      <svg viewBox="0 0 32 32" width="32" height="32" aria-hidden="true">
        <path d="M13 4a11 11 0 0 0 0 22h17v-7h-6.8A11 11 0 0 0 13 4z" fill="#facc15" />
        <circle cx="13" cy="15" r="4" fill="#134e4a" />
        <path d="M18 23v3m4-3v3m4-3v3" stroke="#134e4a" stroke-width="1.4" />
      </svg>
      Roomtape
    </header>
    <main>$content</main>
  </body>
</html>
