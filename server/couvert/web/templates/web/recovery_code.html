{% extends "web/code.html" %}

{% block title %}{{ t("recovery.code_title") }}{% endblock %}
{% block subtitle %}{{ t("recovery.code_subtitle") }}{% endblock %}
{% block code_label %}{{ t("recovery.code_label") }}{% endblock %}
