<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ t(page ~ ".title") }} · Couvert</title>
    <link rel="icon" href="{{ url_for('web.static', filename='logo.svg') }}">
    {% for style_sheet in ("theme.css", "components.css", "layout.css") %}
      <link rel="stylesheet" href="{{ url_for('web.static', filename=style_sheet) }}">
    {% endfor %}
  </head>
  <body>
    <header class="site-header row">
      <span class="brand cluster">
        <img src="{{ url_for('web.static', filename='logo.svg') }}" alt="" width="36" height="36">
        Couvert
      </span>
    </header>
    <main>
      <section class="dialog">
        <h1>{{ t(page ~ ".title") }}</h1>
        {% for paragraph in t(page ~ ".text").splitlines() %}<p>{{ paragraph }}</p>{% endfor %}
        <p class="muted">{{ t("notice") }}</p>
      </section>
    </main>
  </body>
</html>
