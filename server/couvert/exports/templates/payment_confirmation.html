{% extends "accounts/templates/letterhead.html" %}

{% block title %}{{ t("confirmation.title") }}{% endblock %}

{% block style %}
  table { width: 100%; margin-bottom: 6mm; border-collapse: collapse; }
  th, td { padding: 2.5mm 4mm; border-top: 0.3mm solid #E1E7EF; text-align: left; vertical-align: top; }
  th { width: 42mm; color: #5C6B7F; font-weight: 400; }
  td { white-space: pre-line; }
  tr:first-child { background: #E8F0FE; font-weight: 700; }
{% endblock %}

{% block content %}
  <p>{{ t("confirmation.introduction") }}</p>
  <table>
    {% for key, value in rows.items() if value %}
      <tr><th>{{ t("column." ~ key) }}</th><td>{{ value }}</td></tr>
    {% endfor %}
  </table>
  <p class="note">{{ t("confirmation.note", id=payment_id) }}</p>
{% endblock %}
