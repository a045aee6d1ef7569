{% extends "accounts/templates/letterhead.html" %}

{% block title %}{{ t("recovery_letter.title") }}{% endblock %}

{% block style %}
  /* The instruction lies above the address, in the envelope's window. */
  .delivery { position: absolute; top: 48mm; left: 120mm; width: 80mm; font-size: 9pt; font-weight: 700; }
  .code-panel { margin: 8mm 0; padding: 7mm; border-radius: 4mm; background: #E8F0FE; text-align: center; }
  .code { color: #1D4FD7; font-size: 24pt; line-height: 40pt; font-weight: 700; letter-spacing: 1pt; }
{% endblock %}

{% block content %}
  <p class="delivery">{{ t("recovery_letter.delivery") }}</p>
  <p>{{ t("recovery_letter.greeting", name=recipient_name) }}</p>
  <p>{{ t("recovery_letter.introduction") }}</p>
  <div class="code-panel">
    <strong>{{ t("recovery_letter.code") }}</strong>
    <div class="code">{{ code }}</div>
    {{ t("recovery_letter.validity", first=first_valid_date | date, last=last_valid_date | date) }}
  </div>
  <p>{{ t("recovery_letter.instruction") }}<br><strong>{{ page_url }}</strong></p>
  <p>{{ t("recovery_letter.closing") }}<br><strong>{{ t("recovery_letter.signature") }}</strong></p>
  <p class="note">{{ t("recovery_letter.advice") }}</p>
{% endblock %}
