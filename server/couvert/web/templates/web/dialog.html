{# A narrow page with one task: a symbol, a title and a form. #}
{% extends "web/layout.html" %}

{% block main %}
  <section class="dialog">
    {% block symbol %}{% endblock %}
    <header>
      <h1>{{ self.title() }}</h1>
      <p>{% block subtitle %}{% endblock %}</p>
    </header>
    {% include "web/messages.html" %}
    {% block content %}{% endblock %}
  </section>
{% endblock %}
