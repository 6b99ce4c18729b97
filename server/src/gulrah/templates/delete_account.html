{% extends "base.html" %}
{% block header %}<h1>{{ t("deletion_page.title") }}</h1>{% endblock %}

{% block main %}
<p>{{ t("deletion_page.summary") }}</p>
<form method="post">
  {% if is_code_sent %}
  <p class="secondary">{{ t("deletion_page.code_sent", phone=isolate_direction(phone)) }}</p>
  <input type="hidden" name="phone" value="{{ phone }}" />
  <input type="hidden" name="is_code_sent" value="true" />
  <label for="code">{{ t("deletion_page.code_label") }}</label>
  <input id="code" name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" maxlength="64" required />
  {% else %}
  <label for="phone">{{ t("deletion_page.phone_label") }}</label>
  <input id="phone" name="phone" type="tel" dir="ltr" autocomplete="tel" value="{{ phone }}" maxlength="64" required />
  {% endif %}
  {% if error_code %}
  <p class="notice error" role="alert">{{ t("error." ~ error_code) }}</p>
  {% endif %}
  {% if is_code_sent %}
  <button class="button danger">{{ t("deletion_page.confirm") }}</button>
  <a class="button plain" href="?lang={{ language }}">{{ t("deletion_page.restart") }}</a>
  {% else %}
  <button class="button primary">{{ t("deletion_page.send_code") }}</button>
  {% endif %}
</form>
{% endblock %}
