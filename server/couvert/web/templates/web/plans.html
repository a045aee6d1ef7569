{% extends "web/layout.html" %}
{% from "web/components.html" import render_account_avatar, render_alert, render_icon %}

{% block title %}{{ t("account.title") }}{% endblock %}

{% block main %}
  <div class="row">
    <h1>{{ self.title() }}</h1>
    <a class="button small tinted" href="{{ get_app_url() }}">{{ render_icon("phone") }}{{ t("account.open_app") }}</a>
  </div>
  {% if memberships | length > 1 %}
    <nav class="account-tabs" aria-label="{{ t('account.accounts') }}">
      {% for option in memberships | map(attribute="account") %}
        <a class="account-tab cluster" href="{{ url_for('web.plans.show_plans', account_id=option.id) }}"
           {% if option.id == account.id %}aria-current="page"{% endif %}>
          {{ render_account_avatar(option, "small") }}<span class="account-name">{{ option.name }}</span>
        </a>
      {% endfor %}
    </nav>
  {% endif %}
  {% include "web/messages.html" %}
  {% if not can_manage_plan %}{{ render_alert(t("account.read_only"), "info") }}{% endif %}
  {% for bill in overdue_bills %}
    {{ render_alert(t("account.overdue", **format_payment_details(bill)), "info", "warning") }}
  {% endfor %}
  {% include "web/plan_summary.html" %}
  {% include "web/plan_comparison.html" %}
{% endblock %}
