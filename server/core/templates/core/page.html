<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#1d4ed8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; script-src 'none'">
    <title>{% block title %}{% endblock %} · Chalkline</title>
    <link rel="icon" href="{% url 'asset' 'logo.png' %}">
    <link rel="stylesheet" href="{% url 'asset' 'page.css' %}">
  </head>
  <body>
    <header>
      <div class="brand">
        <svg width="36" height="36" viewBox="0 0 96 96" aria-hidden="true">
          <rect width="96" height="96" rx="24" fill="#fff"/>
          <path d="M32 22h32a14 14 0 0 1 14 14v18a14 14 0 0 1-14 14H44L29.5 79a1.5 1.5 0 0 1-2.5-1.2V67A14 14 0 0 1 18 54V36a14 14 0 0 1 14-14z" fill="#1d4ed8"/>
          <path d="M33 53 63 37" stroke="#fff" stroke-width="4.5"/>
          <circle cx="33" cy="53" r="5.5" fill="#fff"/>
          <circle cx="63" cy="37" r="5.5" fill="#fff"/>
        </svg>
        Chalkline
        <svg class="floor-plan" width="240" height="150" fill="none" stroke="#fff" aria-hidden="true">
          <path d="M4 3v10m0-5h232m0-5v10M4 42h76V24M22 42v50H4M112 66H86a26 26 0 0 0 26 26M166 84V60a24 24 0 0 1 24 24"/>
          <path d="M4 150V24h232v126M112 24v42m0 26v58m0-66h54m24 0h46" stroke-width="4"/>
        </svg>
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
