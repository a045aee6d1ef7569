{% extends "web/layout.html" %}

{% block title %}{{ t("home.title") }}{% endblock %}

{% block header_action %}
  <a class="button small tinted" href="{{ url_for('web.sign_in.show_password_form') }}">{{ t("layout.sign_in") }}</a>
{% endblock %}

{% block main %}
  <section class="hero">
    <div>
      <h1>{{ self.title() }}</h1>
      <p>{{ t("home.subtitle") }}</p>
      {% if user %}
        <a class="button" href="{{ get_app_url() }}">{{ t("layout.open_app") }}</a>
      {% else %}
        <a class="button" href="{{ url_for('web.sign_in.show_password_form') }}">{{ t("home.action") }}</a>
      {% endif %}
    </div>
    <img class="illustration" src="{{ url_for('web.static', filename='envelope.svg') }}" alt="">
  </section>
  {% with plans = plan_limits | list %}{% include "web/plan_comparison.html" %}{% endwith %}
{% endblock %}
