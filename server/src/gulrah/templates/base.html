<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ur' else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    {# Link previews show the title, so it names nobody. #}
    <title>Gulrah</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header class="{% block tone %}{% endblock %}">
      <div class="column">
        <div class="masthead">
          <span class="brand">{{ t("page.brand") }}</span>
          {% set other_language = 'en' if language == 'ur' else 'ur' %}
          <a href="?lang={{ other_language }}" lang="{{ other_language }}">{{ t("page.other_language") }}</a>
        </div>
        {% block header %}{% endblock %}
      </div>
    </header>
    <main class="column">{% block main %}{% endblock %}</main>
  </body>
</html>
