{% extends "web/dialog.html" %}
{% from "web/components.html" import render_checklist_item, render_csrf_field, render_icon %}

{% block title %}{{ t("cancel.title", plan=account.plan | title) }}{% endblock %}
{% block symbol %}<span class="avatar large tone-warning">{{ render_icon("calendar") }}</span>{% endblock %}

{% block subtitle %}
  {{ t(
    "cancel.subtitle",
    plan=account.plan | title,
    date=format_date(subscription.period_end),
    account=account.name,
    initial_plan=initial_plan | title,
  ) }}
{% endblock %}

{% block content %}
  <ul class="card checklist">
    {{ render_checklist_item(t("cancel.documents")) }}
    {{ render_checklist_item(t("cancel.redirecting"), is_included=false) }}
    {{ render_checklist_item(t("cancel.limits", initial_plan=initial_plan | title), is_included=false) }}
  </ul>
  <form method="post">
    {{ render_csrf_field() }}
    <button class="button destructive">{{ t("account.cancel") }}</button>
    <a class="button tinted" href="{{ url_for('web.plans.show_plans', account_id=account.id) }}">{{ t("account.resume") }}</a>
  </form>
{% endblock %}
