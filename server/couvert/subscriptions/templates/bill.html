{% extends "accounts/templates/letterhead.html" %}

{% block title %}{{ t("bill.title", number=bill.number) }}{% endblock %}

{% block style %}
  table { width: 100%; margin-bottom: 4mm; border-collapse: collapse; }
  td { padding: 1.8mm 4mm; border-top: 0.3mm solid #E1E7EF; vertical-align: top; }
  td:last-child { text-align: right; white-space: nowrap; }
  .total td { background: #E8F0FE; font-weight: 700; }
  .payment-part { position: absolute; top: 191mm; left: 0; width: 210mm; height: 106mm; }
{% endblock %}

{% block content %}
  <p>{{ t("bill.introduction") }}</p>
  <table>
    <tr>
      <td>
        <strong>Couvert {{ bill.plan | title }}</strong><br>
        <span class="note">{{ t("bill.period", start=bill.period_start | date, end=bill.period_end | date) }}</span>
      </td>
      <td>{{ bill.price_chf | chf }}</td>
    </tr>
    {% if bill.credit_chf %}
      <tr><td>{{ t("bill.credit") }}</td><td>− {{ bill.credit_chf | chf }}</td></tr>
    {% endif %}
    <tr class="total"><td>{{ t("bill.total") }}</td><td>{{ bill.amount_chf | chf }}</td></tr>
    {% if bill.vat_rate %}
      <tr class="note">
        <td>{{ t("bill.vat", rate=bill.vat_rate | percent, number=settings.operator_vat_number) }}</td>
        <td>{{ bill.vat_chf | chf }}</td>
      </tr>
    {% endif %}
  </table>
  <p>
    <strong>{{ t("bill.due_date", date=bill.due_date | date) }}</strong><br>
    <span class="note">{{ t("bill.renewal") }}</span>
  </p>
  <img class="payment-part" src="data:image/svg+xml,{{ payment_part_svg | urlencode }}" alt="">
{% endblock %}
