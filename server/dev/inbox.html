<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Gulrah dev inbox</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <div class="column">
        <div class="masthead"><span class="brand">Gulrah</span></div>
        <h1>Dev inbox</h1>
        <p>Texts, pushes and rescue desk records. None of them left this computer.</p>
      </div>
    </header>
    <main class="column">
      {% for message in messages %}
      <article class="card">
        <div>
          <p class="secondary">
            {{ message.kind | capitalize }} to {{ message.recipient }} ·
            {{ message.sent_at.astimezone().strftime("%H:%M:%S") }}
          </p>
          <p dir="auto">{{ message.text }}</p>
          {% if message.link %}
          <a class="button" href="{{ message.link }}" target="_blank">Open the link</a>
          {% endif %}
        </div>
      </article>
      {% else %}
      <p>Nothing yet. Ask for a sign-in code in the app and it appears here.</p>
      {% endfor %}
    </main>
  </body>
</html>
