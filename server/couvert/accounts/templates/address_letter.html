{% extends "accounts/templates/letterhead.html" %}

{% block title %}{{ t("address_letter.title") }}{% endblock %}

{% block style %}
  .code-panel { margin: 8mm 0; padding: 7mm; border-radius: 4mm; background: #E8F0FE; text-align: center; }
  .code { color: #1D4FD7; font-size: 34pt; line-height: 46pt; font-weight: 700; letter-spacing: 2pt; }
  ol { margin: 0 0 8mm; padding: 0; list-style: none; }
  li { margin-bottom: 3mm; }
  li::before {
    content: counter(list-item); display: inline-block; width: 6.5mm; margin-right: 3mm;
    border-radius: 50%; background: #2463EB; color: #FFFFFF; font-weight: 700; line-height: 6.5mm; text-align: center;
  }
{% endblock %}

{% block content %}
  <p>{{ t("address_letter.greeting", name=recipient_name) }}</p>
  <p>{{ t("address_letter.introduction") }}</p>
  <div class="code-panel">
    <strong>{{ t("address_letter.code") }}</strong>
    <div class="code">{{ code }}</div>
    {{ t("address_letter.validity", date=last_valid_date | date) }}
  </div>
  <ol>
    <li>{{ t("address_letter.open_app") }}</li>
    <li>{{ t("address_letter.tap_banner") }}</li>
    <li>{{ t("address_letter.enter_code") }}</li>
  </ol>
  <p>{{ t("letter.closing") }}<br><strong>{{ t("letter.signature") }}</strong></p>
  <p class="note">{{ t("address_letter.advice") }}</p>
{% endblock %}
