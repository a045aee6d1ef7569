{% extends "web/dialog.html" %}
{% from "web/components.html" import render_csrf_field, render_icon %}

{% block title %}{{ t("code.title") }}{% endblock %}
{% block subtitle %}{{ t("code.subtitle") }}{% endblock %}
{% block symbol %}<span class="avatar large">{{ render_icon("mail") }}</span>{% endblock %}

{% block content %}
  <form class="card" method="post">
    {{ render_csrf_field() }}
    <input type="hidden" name="client_id" value="{{ client_id }}">
    <label class="field">
      {% block code_label %}{{ t("code.label") }}{% endblock %}
      <input class="code-input" name="code" inputmode="numeric" autocomplete="one-time-code" placeholder="······"
             aria-invalid="{{ (error_code == 'wrong_code') | lower }}" required autofocus>
    </label>
    <button class="button">{{ t("code.confirm") }}</button>
    <button class="button text" name="resend" formnovalidate>{{ t("code.resend") }}</button>
  </form>
{% endblock %}
