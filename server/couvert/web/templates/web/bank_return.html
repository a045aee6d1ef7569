{% extends "web/dialog.html" %}

{% block title %}{{ t("bank_return.title") }}{% endblock %}
{% block subtitle %}{{ t("bank_return.subtitle") }}{% endblock %}
{% block symbol %}<img class="illustration" src="{{ url_for('web.static', filename='envelope.svg') }}" alt="">{% endblock %}

{% block content %}
  <a class="button" href="{{ app_url }}">{{ t("layout.open_app") }}</a>
  <p class="muted">{{ t("bank_return.hint") }}</p>
{% endblock %}

{# A language link would drop the bank's parameters. #}
{% block languages %}{% endblock %}
