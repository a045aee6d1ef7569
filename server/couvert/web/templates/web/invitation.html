{% extends "web/dialog.html" %}
{% from "web/components.html" import render_account_avatar, render_alert %}
{% set section = "household_invitation" if invitation.membership.account.type == "private" else "invitation" %}

{% block title %}{{ t(section ~ ".title", account=invitation.membership.account.name) }}{% endblock %}
{% block subtitle %}{{ t(section ~ ".subtitle") }}{% endblock %}
{% block symbol %}{{ render_account_avatar(invitation.membership.account, "large") }}{% endblock %}

{% block content %}
  <p class="pills">
    <span class="pill">{{ t("invitation." ~ invitation.membership.role) }}</span>
    <span class="pill tone-neutral">{{ invitation.email }}</span>
  </p>
  {{ render_alert(t(section ~ ".no_address_check"), "shield", tone="success") }}
  <a class="button" href="{{ get_app_url('invitation/' ~ token) }}">{{ t("layout.open_app") }}</a>
  <p class="muted">{{ t("open_app.hint") }}</p>
{% endblock %}
