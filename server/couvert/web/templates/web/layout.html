{% from "web/components.html" import render_csrf_field, render_icon -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Couvert</title>
    <link rel="icon" href="{{ url_for('web.static', filename='logo.svg') }}">
    {% for style_sheet in ("theme.css", "components.css", "layout.css") %}
      <link rel="stylesheet" href="{{ url_for('web.static', filename=style_sheet) }}">
    {% endfor %}
  </head>
  <body>
    <header class="site-header row">
      <a class="brand cluster" href="{{ url_for('web.public_pages.show_home') }}">
        <img src="{{ url_for('web.static', filename='logo.svg') }}" alt="" width="36" height="36">
        Couvert
      </a>
      {% if user %}
        <form class="cluster" method="post" action="{{ url_for('web.sign_in.sign_out') }}">
          {{ render_csrf_field() }}
          <span class="user-name muted">{{ user.name }}</span>
          <button class="button text">{{ t("layout.sign_out") }}</button>
        </form>
      {% else %}
        {% block header_action %}{% endblock %}
      {% endif %}
    </header>
    <main>{% block main %}{% endblock %}</main>
    <footer class="site-footer row muted">
      <p class="cluster">{{ render_icon("lock") }}{{ t("layout.hosting") }}</p>
      {% block languages %}
      <nav aria-label="{{ t('operator_pages.title') }}">
        {% for page in ("help", "terms", "privacy") %}
          <a href="{{ url_for('web.operator_pages.open_page', page=page) }}">{{ t("operator_pages." ~ page) }}</a>
        {% endfor %}
      </nav>
      <nav aria-label="{{ t('layout.language') }}">
        {% for option, name in language_names.items() %}
          <a href="?language={{ option }}" lang="{{ option }}"{% if option == language %} aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
      {% endblock %}
    </footer>
  </body>
</html>
