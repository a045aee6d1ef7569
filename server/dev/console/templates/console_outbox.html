<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="refresh" content="3">
    <title>Outgoing mail and letters</title>
    <base target="_blank">
    <link rel="stylesheet" href="{{ url_for('.static', filename='console.css') }}">
  </head>
  <body>
    {% if letters %}<h2>Letters</h2>{% endif %}
    {% for letter in letters %}
      <div class="card row">
        <p>
          <a href="{{ url_for('.show_letter', name=letter.path.name) }}">Letter to {{ letter.recipient_name }}</a>
          <small>{{ letter.sent_at.strftime("%d.%m. %H:%M:%S") }}</small>
        </p>
        <code>{{ find_letter_code(letter.path) }}</code>
      </div>
    {% endfor %}

    <h2>E-mails</h2>
    {% for mail in mails %}
      <div class="card row">
        <p>
          <a href="{{ url_for('.show_mail', name=mail.name) }}">{{ mail.message["Subject"] }}</a>
          <small>{{ mail.message["To"] }} · {{ mail.sent_at.strftime("%d.%m. %H:%M:%S") }}</small>
        </p>
        {% if find_mail_code(mail) %}
          <code>{{ find_mail_code(mail) }}</code>
        {% elif find_mail_url(mail) %}
          <a href="{{ find_mail_url(mail) }}">Open link</a>
        {% endif %}
      </div>
    {% else %}
      <p class="card">Sign-in codes, invitations and notifications appear here.</p>
    {% endfor %}
  </body>
</html>
