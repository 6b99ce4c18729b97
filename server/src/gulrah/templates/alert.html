{% extends "base.html" %}
{% block tone %}danger{% endblock %}

{% block header %}
<p>{{ t("alert_page.raised", time=format_time(alert.raised_at)) }}</p>
<h1>{{ t("alert.title", name=alert.display_name) }}</h1>
{% endblock %}

{% block main %}
{% if alert.acknowledged_at %}
<p class="notice success">{{ t("alert_page.acknowledged", time=format_time(alert.acknowledged_at)) }}</p>
{% else %}
<form method="post"><button class="button primary">{{ t("alert_page.acknowledge") }}</button></form>
{% endif %}
<div class="button-row">
  <a class="button" href="tel:{{ alert.phone }}">{{ t("alert_page.call_rider") }}</a>
  <a class="button" href="tel:{{ alert.emergency_number }}">{{ t("alert_page.call_emergency", number=alert.emergency_number) }}</a>
</div>
<dl class="card">
  <div>
    <dt>{{ t("alert_page.position") }}</dt>
    {% if alert.location %}
    {% if alert.nearest_stop %}
    <dd class="emphasis">{{ phrases.format_stop_proximity(language, alert.nearest_stop) }}</dd>
    {% endif %}
    <dd><bdi dir="ltr">{{ phrases.format_coordinates(alert.location) }}</bdi></dd>
    <dd class="secondary">
      {{ t("alert_page.position_details", accuracy=alert.location.accuracy_m | round | int, age=phrases.format_age(language, now - alert.location.recorded_at)) }}
    </dd>
    <dd><a class="button" href="{{ phrases.build_maps_url(alert.location) }}" rel="noreferrer">{{ t("alert_page.open_maps") }}</a></dd>
    {% else %}
    <dd class="emphasis">{{ t("position.unavailable") }}</dd>
    {% endif %}
  </div>
  {% if alert.emergency_note %}
  <div>
    <dt>{{ t("alert_page.note") }}</dt>
    <dd><bdi>{{ alert.emergency_note }}</bdi></dd>
  </div>
  {% endif %}
  {% if alert.planned_bus %}
  <div>
    <dt>{{ t("alert_page.planned_bus") }}</dt>
    <dd>{{ phrases.format_planned_bus(language, alert.planned_bus) }}</dd>
  </div>
  {% endif %}
  <div>
    <dt>{{ t("alert_page.phone") }}</dt>
    <dd><bdi dir="ltr">{{ formatted_phone }}</bdi></dd>
  </div>
  <div>
    <dt>{{ t("alert_page.received") }}</dt>
    <dd>{{ format_time(alert.received_at) }}</dd>
  </div>
</dl>
<p class="secondary">{{ t("alert_page.footer") }}</p>
{% endblock %}
