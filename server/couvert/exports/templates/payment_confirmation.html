{% extends "accounts/templates/letterhead.html" %}

{% block title %}{{ t("confirmation.title") }}{% endblock %}

{% block style %}
  /* The layout of a table would double the rendering time. */
  dl { margin: 0 0 6mm; }
  dl div { padding: 2.5mm 4mm; border-top: 0.3mm solid #E1E7EF; }
  dl div:first-child { background: #E8F0FE; font-weight: 700; }
  dt, dd { display: inline-block; vertical-align: top; }
  dt { width: 50mm; color: #5C6B7F; font-weight: 400; }
  dd { width: 107mm; margin: 0; white-space: pre-line; }
{% endblock %}

{% block content %}
  <p>{{ t("confirmation.manual_introduction" if payment.is_settled_manually else "confirmation.introduction") }}</p>
  <dl>
    {% for key, value in rows.items() if value %}
      <div><dt>{{ t("column." ~ key) }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
  <p class="note">{{ t("confirmation.note", id=payment.id) }}</p>
{% endblock %}
