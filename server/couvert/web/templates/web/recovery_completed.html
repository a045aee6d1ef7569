{% extends "web/open_app.html" %}
{% set app_path = "" %}

{% block title %}{{ t("recovery.completed_title") }}{% endblock %}
{% block subtitle %}{{ t("recovery.completed_subtitle") }}{% endblock %}
