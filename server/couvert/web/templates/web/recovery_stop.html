{% extends "web/dialog.html" %}
{% from "web/components.html" import render_csrf_field, render_icon %}
{% set state = "expired" if status == "pending" and not is_open else status %}

{% block title %}{{ t("recovery_stop." ~ state ~ ".title") }}{% endblock %}
{% block subtitle %}{{ t("recovery_stop." ~ state ~ ".body", email=operator_email) }}{% endblock %}
{% block symbol %}<span class="avatar large">{{ render_icon("shield") }}</span>{% endblock %}

{% block content %}
  {% if is_open %}
    <form class="card" method="post">
      {{ render_csrf_field() }}
      <button class="button">{{ t("recovery_stop.action") }}</button>
    </form>
  {% endif %}
{% endblock %}
