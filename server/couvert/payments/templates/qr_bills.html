<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <title>{{ t("qr_bill.title") }}</title>
    <style>
      @page { size: A4; margin: 0; }
      body { margin: 0; color: #1D283A; font: 10pt/15pt Inter, "Liberation Sans", Arial, sans-serif; }
      section { position: relative; height: 297mm; }
      header { padding: 30mm 20mm 0 24mm; overflow-wrap: anywhere; }
      h1 { margin: 0 0 4mm; font-size: 17pt; line-height: 22pt; }
      p { margin: 0 0 4mm; color: #5C6B7F; }
      img { position: absolute; top: 191mm; left: 0; width: 210mm; height: 106mm; }
    </style>
  </head>
  <body>
    {% for transfer, payment_part_svg in pages %}
      <section>
        <header>
          <p>{{ t("qr_bill.title") }}</p>
          <h1>{{ transfer.creditor.name }}</h1>
          <p><strong>{{ t("qr_bill.execution_date", date=transfer.execution_date | date) }}</strong></p>
          <p>{{ t("qr_bill.note") }}</p>
        </header>
        <img src="data:image/svg+xml,{{ payment_part_svg | urlencode }}" alt="">
      </section>
    {% endfor %}
  </body>
</html>
