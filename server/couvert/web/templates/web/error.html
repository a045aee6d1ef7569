{% extends "web/dialog.html" %}
{% from "web/components.html" import render_icon %}

{% block title %}{{ t("error." ~ error_name ~ ".title") }}{% endblock %}
{% block subtitle %}{{ t("error." ~ error_name ~ ".body") }}{% endblock %}
{% block symbol %}<span class="avatar large tone-warning">{{ render_icon("alert") }}</span>{% endblock %}

{% block content %}
  <a class="button tinted" href="{{ url_for('web.public_pages.show_home') }}">{{ t("error.action") }}</a>
{% endblock %}
