{% extends "web/dialog.html" %}

{% block title %}{{ t("open_app.title") }}{% endblock %}
{% block subtitle %}{{ t("open_app.subtitle") }}{% endblock %}
{% block symbol %}<img class="illustration" src="{{ url_for('web.static', filename='envelope.svg') }}" alt="">{% endblock %}

{% block content %}
  <a class="button" href="{{ get_app_url(app_path) }}">{{ t("layout.open_app") }}</a>
  <p class="muted">{{ t("open_app.hint") }}</p>
{% endblock %}
