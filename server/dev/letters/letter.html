<!doctype html>
{% set logo_paths = {
  "bars": "M2 15h5v7H2zM9.5 9h5v13h-5zM17 2h5v20h-5z",
  "bolt": "M14 1 3 14h7l-1 9 12-14h-8z",
  "cross": "M8 2h8v6h6v8h-6v6H8v-6H2V8h6z",
  "house": "M12 2l11 10h-3v10h-5v-7H9v7H4V12H1z",
  "mountains": "M0 21 9 3l5 10 3-5 7 13z",
  "ring": "M12 1a11 11 0 1 0 .01 0zM12 7a5 5 0 1 1-.01 0z",
  "shield": "M3 2h18v10c0 6-5 9-9 11-4-2-9-5-9-11z",
} %}
<html lang="{{ sender.language }}">
  <head>
    <meta charset="utf-8">
    <title>{{ subject }}</title>
    <style>
      @page { size: A4; margin: 0; }
      body { margin: 0; color: #1f2937; font: 10pt/1.45 Helvetica, Arial, sans-serif; }
      section { position: relative; box-sizing: border-box; height: 297mm; padding: 0 22mm; }
      header { height: 14mm; margin: 0 -22mm; padding: 13mm 22mm 4mm; color: {{ sender.color }}; }
      header.banner { background: {{ sender.color }}; color: #fff; }
      header svg { width: 9mm; height: 9mm; margin-right: 2mm; vertical-align: -2mm; }
      header strong { font-size: 18pt; }
      header small { float: right; font-size: 8pt; text-align: right; }
      address { margin: 12mm 0 8mm 104mm; font-style: normal; }
      h1 { margin: 0 0 4mm; font-size: 14pt; }
      p { margin: 0 0 3mm; }
      table { width: 100%; margin: 4mm 0; border-collapse: collapse; }
      td { padding: 1.6mm 2mm; }
      td + td { font-weight: bold; text-align: right; }
      tr:nth-child(odd) { background: #f1f5f9; }
      tr.total { border-top: 0.4mm solid {{ sender.color }}; background: none; font-weight: bold; }
      .signature { display: block; width: 40mm; height: 12mm; }
      .payment-part { position: absolute; bottom: 0; left: 0; width: 210mm; }
      .appendix { padding-top: 30mm; }
    </style>
  </head>
  <body>
    <section>
      <header class="{{ 'banner' if sender.has_banner }}">
        <small>{{ sender.party.street }} {{ sender.party.building_number }}<br>{{ sender.party.postal_code }} {{ sender.party.town }}</small>
        <svg viewBox="0 0 24 24"><path d="{{ logo_paths[sender.logo] }}" fill="{{ '#fff' if sender.has_banner else sender.color }}" fill-rule="evenodd"/></svg>
        <strong>{{ sender.name }}</strong>
      </header>
      <address>
        {{ recipient.name }}<br>{{ recipient.street }} {{ recipient.building_number }}<br>{{ recipient.postal_code }} {{ recipient.town }}<br><br>
        {{ sender.party.town }}, {{ issue_date.strftime("%d.%m.%Y") }}
      </address>
      <h1>{{ subject }}</h1>
      <p>{{ translate("greeting") }}</p>
      {% for paragraph in letter.paragraphs %}<p>{{ insert_dates(paragraph) }}</p>{% endfor %}
      <table>
        {% for label, amount in letter.rows %}
          <tr><td>{{ insert_dates(label) }}</td><td>{{ letter.currency }} {{ format_amount(amount) }}</td></tr>
        {% endfor %}
        {% if due_date %}
          <tr class="total"><td>{{ translate("total") }}</td><td>{{ letter.currency }} {{ format_amount(letter.total) }}</td></tr>
        {% endif %}
      </table>
      {% if due_date %}
        <p>{{ translate("due_date", number=letter.invoice_number, date=due_date.strftime("%d.%m.%Y")) }}</p>
        {% if not payment_part %}<p>{{ translate("transfer", iban=iban, name=sender.name) }}</p>{% endif %}
      {% endif %}
      <p>{{ translate("closing") }}</p>
      <svg class="signature" viewBox="0 0 120 36"><path d="M3 28C14 2 22 2 19 18s10 10 16-4 5 18 15 8 10-8 16-2 14-6 24-3 16 0 26-3" fill="none" stroke="#1e40af" stroke-width="1.4"/></svg>
      <p>{{ sender.signer }}</p>
      {% if payment_part %}<img class="payment-part" alt="" src="data:image/svg+xml,{{ payment_part | urlencode }}">{% endif %}
    </section>
    {% for heading, text in letter.appendix %}
      <section class="appendix"><h1>{{ heading }}</h1><p>{{ text }}</p></section>
    {% endfor %}
  </body>
</html>
