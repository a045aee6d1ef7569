{% extends "web/dialog.html" %}
{% from "web/components.html" import render_csrf_field %}

{% block title %}{{ t("sign_in.title") }}{% endblock %}
{% block subtitle %}{{ t("sign_in.subtitle") }}{% endblock %}
{% block symbol %}<img class="avatar large" src="{{ url_for('web.static', filename='logo.svg') }}" alt="">{% endblock %}

{% block content %}
  <form class="card" method="post" action="{{ url_for('web.sign_in.submit_password') }}">
    {{ render_csrf_field() }}
    <input type="hidden" name="client_id" value="{{ client_id }}">
    <label class="field">
      {{ t("sign_in.email") }}
      <input name="email" value="{{ request.form.email }}" inputmode="email" autocomplete="username"
             autocapitalize="none" spellcheck="false" required{% if not request.form.email %} autofocus{% endif %}>
    </label>
    <label class="field">
      {{ t("sign_in.password") }}
      <input name="password" type="password" autocomplete="current-password"
             required{% if request.form.email %} autofocus{% endif %}>
    </label>
    <button class="button">{{ t("layout.sign_in") }}</button>
  </form>
  <p class="muted">{{ t("sign_in.hint") }}</p>
{% endblock %}
