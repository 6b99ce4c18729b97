{% extends "base.html" %}
{% block tone %}{{ tone }}{% endblock %}
{% block header %}<h1>{{ title }}</h1>{% endblock %}
{% block main %}<p>{{ body }}</p>{% endblock %}
