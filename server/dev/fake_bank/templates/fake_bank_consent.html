<!doctype html>
<html lang="{{ language }}" data-bank="{{ bank.id }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ bank.name }} · E-Banking</title>
    <link rel="stylesheet" href="{{ url_for('fake_bank.static', filename='consent.css') }}" />
  </head>
  <body>
    <header>
      <div class="bar">
        <svg viewBox="0 0 40 40" width="40" height="40" aria-hidden="true">
          <rect width="40" height="40" rx="6" fill="#fff" />
          <path d="M6 29 16 11l6 10 3-4 9 12z" fill="currentColor" />
        </svg>
        <strong>{{ bank.name }}</strong>
        <span>E-Banking</span>
      </div>
    </header>
    <main>
      <form method="post">
        <h1>{{ translate("title") }}</h1>
        <p>{{ translate("introduction", days=lifetime_days) }}</p>
        <fieldset>
          <legend>{{ translate("accounts.title") }}</legend>
          {% for iban in bank.ibans %}
          <label>
            <input type="radio" name="iban" value="{{ iban }}" {{ "checked" if iban == selected_iban }} />
            <span>
              <strong>{{ translate("accounts.current" if loop.first else "accounts.savings") }}</strong>
              <small>{{ format_iban(iban) }}</small>
            </span>
          </label>
          {% endfor %}
          <label>
            <input type="radio" name="iban" value="{{ all_accounts }}" />
            <span><strong>{{ translate("accounts.all") }}</strong></span>
          </label>
        </fieldset>
        <ul>
          <li class="granted">{{ translate("scope.payments") }}</li>
          <li class="granted">{{ translate("scope.status") }}</li>
          <li class="denied">{{ translate("scope.excluded") }}</li>
        </ul>
        <button name="decision" value="allow" class="primary">{{ translate("allow") }}</button>
        <button name="decision" value="decline">{{ translate("decline") }}</button>
      </form>
      <footer>{{ translate("disclaimer") }}</footer>
    </main>
  </body>
</html>
