{% extends "web/dialog.html" %}
{% from "web/components.html" import render_csrf_field, render_icon %}

{% block title %}{{ t("recovery.title") }}{% endblock %}
{% block subtitle %}{{ t("recovery.subtitle") }}{% endblock %}
{% block symbol %}<span class="avatar large">{{ render_icon("shield") }}</span>{% endblock %}

{% block content %}
  <form class="card" method="post">
    {{ render_csrf_field() }}
    <input type="hidden" name="client_id" value="{{ client_id }}">
    <label class="field">
      {{ t("recovery.letter_code") }}
      <input name="letter_code" value="{{ request.form.letter_code }}" autocomplete="off"
             autocapitalize="characters" spellcheck="false" required autofocus>
    </label>
    <label class="field">
      {{ t("recovery.email") }}
      <input name="email" value="{{ request.form.email }}" inputmode="email" autocomplete="username"
             autocapitalize="none" spellcheck="false" required>
    </label>
    <label class="field">
      {{ t("recovery.password") }}
      <input name="password" type="password" autocomplete="new-password" minlength="10" required>
    </label>
    <button class="button">{{ t("recovery.submit") }}</button>
  </form>
  <p class="muted">{{ t("recovery.hint", email=operator_email) }}</p>
{% endblock %}
