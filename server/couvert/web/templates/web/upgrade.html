{% extends "web/dialog.html" %}
{% from "web/components.html" import render_alert, render_csrf_field, render_icon %}

{% block title %}{{ t("plans.upgrade", plan=bill.plan | title) }}{% endblock %}
{% block subtitle %}{{ account.name }}{% endblock %}
{% block symbol %}<span class="avatar large">{{ render_icon("ribbon") }}</span>{% endblock %}

{% block content %}
  <dl class="card properties">
    <div class="row">
      <dt>{{ t("upgrade.period") }}</dt>
      <dd>{{ format_date(bill.period_start) }} – {{ format_date(bill.period_end) }}</dd>
    </div>
    <div class="row"><dt>{{ t("upgrade.price") }}</dt><dd>{{ format_chf(bill.price_chf) }}</dd></div>
    {% if bill.credit_chf %}
      <div class="row">
        <dt>{{ t("upgrade.credit", plan=account.plan | title) }}</dt>
        <dd>− {{ format_chf(bill.credit_chf) }}</dd>
      </div>
    {% endif %}
    <div class="row total"><dt>{{ t("upgrade.total") }}</dt><dd>{{ format_chf(bill.amount_chf) }}</dd></div>
    <div class="row">
      <dt>{{ t("upgrade.vat", rate=format_percent(bill.vat_rate), number=vat_number) }}</dt>
      <dd>{{ format_chf(bill.vat_chf) }}</dd>
    </div>
  </dl>
  {% for open_bill in open_bills %}
    {{ render_alert(t("upgrade.open_bill", number=open_bill.number, amount=format_chf(open_bill.open_chf)), "info", "warning") }}
  {% endfor %}
  {{ render_alert(t("upgrade.terms"), "qr-code") }}
  <form method="post">
    {{ render_csrf_field() }}
    <button class="button">{{ t("upgrade.confirm", amount=format_chf(bill.amount_chf)) }}</button>
    <a class="button text" href="{{ url_for('web.plans.show_plans', account_id=account.id) }}">{{ t("upgrade.back") }}</a>
  </form>
{% endblock %}
