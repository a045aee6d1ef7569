<!doctype html>
{% macro account_field() %}
  <label>Account
    <select name="account_id">
      {% for account in accounts.values() %}<option value="{{ account.id }}">{{ account.name }} ({{ account.postbox_email }})</option>{% endfor %}
    </select>
  </label>
{% endmacro %}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Couvert dev console</title>
    <link rel="stylesheet" href="{{ url_for('.static', filename='console.css') }}">
  </head>
  <body>
    <header>
      <h1>Couvert <span>dev console</span></h1>
      <p>SMTP on localhost:{{ environment.SMTP_PORT }}</p>
      <a href="/web">Web app</a>
      <a href="{{ environment.PREVIEW_URL }}">Phone preview</a>
    </header>
    <main>
      <iframe title="Outgoing mail and letters" src="{{ url_for('.show_outbox') }}"></iframe>
      <div>
        {% for message in get_flashed_messages() %}<p class="notice" role="status">{{ message }}</p>{% endfor %}

        <h2>Send a sample letter</h2>
        <form class="card" method="post" action="{{ url_for('.send_sample_letter') }}">
          {{ account_field() }}
          <label>Letter
            <select name="letter">
              {% for key, letter in letters.items() %}
                <option value="{{ key }}">{{ letter.sender.name }}: {{ key | replace("_", " ") }}{% if letter.payment_term_days %}, {{ letter.currency }} {{ letter.total }}{% endif %}</option>
              {% endfor %}
            </select>
          </label>
          <label>E-mail signature
            <select name="signature">
              <option value="dkim">DKIM: the sender is verified</option>
              <option value="none">None: the sender is not verified</option>
            </select>
          </label>
          <p class="buttons">
            <button class="filled" name="source" value="email">Send by e-mail</button>
            <button name="source" value="redirect">Send as redirected post</button>
          </p>
        </form>

        <h2>Credit a top-up</h2>
        <form class="card" method="post" action="{{ url_for('.credit_account') }}">
          {{ account_field() }}
          <label>Amount in CHF <input name="amount" type="number" min="0.01" max="999999" step="0.01" value="200.00" required></label>
          <p class="buttons"><button>Credit</button></p>
        </form>

        <h2>What the bank does with the next payment</h2>
        <form class="card buttons" method="post" action="{{ url_for('.set_next_behavior') }}">
          {% for behavior in behaviors %}<button name="behavior" value="{{ behavior }}">{{ behavior | replace("_", " ") | capitalize }}</button>{% endfor %}
        </form>
        {% for payment in held_payments %}
          <form class="card row" method="post" action="{{ url_for('.release_payment', payment_id=payment.payment_id) }}">
            <p><strong>{{ payment.creditor_name }}</strong><small>Held · {{ payment.currency }} {{ payment.amount }}</small></p>
            <button>Execute</button>
          </form>
        {% endfor %}

        {% if bank_accounts %}
          <h2>Expire a consent</h2>
          <form class="card" method="post" action="{{ url_for('.expire_bank_consent') }}">
            <label>Bank account
              <select name="bank_account_id">
                {% for bank_account in bank_accounts %}<option value="{{ bank_account.id }}">{{ accounts[bank_account.account_id].name }}: {{ bank_account.bank_name }}</option>{% endfor %}
              </select>
            </label>
            <p class="buttons"><button>Expire</button></p>
          </form>
        {% endif %}
      </div>
    </main>
  </body>
</html>
