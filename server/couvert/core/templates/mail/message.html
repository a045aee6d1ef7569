<!doctype html>
{# Mail clients support neither SVG nor style sheets reliably, hence tables and inline styles. #}
<html lang="{{ mail.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ mail.subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F1F5F9;color:#344256;font:16px/24px -apple-system,'Segoe UI',Roboto,Inter,Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px">
      <tr>
        <td style="padding:20px 32px;border-radius:16px 16px 0 0;background:#2463EB;color:#FFFFFF;font-size:22px;font-weight:700">Couvert</td>
      </tr>
      <tr>
        <td style="padding:32px 32px 16px;border-radius:0 0 16px 16px;background:#FFFFFF;word-break:break-word">
          <h1 style="margin:0 0 16px;color:#1D283A;font-size:22px;line-height:28px">{{ mail.subject }}</h1>
          {% for paragraph in mail.paragraphs %}
            <p style="margin:0 0 16px">{{ paragraph }}</p>
            {% if loop.first and mail.code %}
              <p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#E8F0FE;color:#1D4FD7;font-size:32px;line-height:38px;font-weight:700;letter-spacing:8px;text-align:center">{{ mail.code }}</p>
            {% endif %}
          {% endfor %}
          {% if mail.quotation %}
            <p style="margin:0 0 16px;padding:12px 16px;border-radius:12px;background:#F1F5F9;white-space:pre-wrap">{{ mail.quotation }}</p>
          {% endif %}
          {% if mail.action %}
            <p style="margin:24px 0 16px">
              <a href="{{ mail.action.url }}" style="display:block;padding:14px 24px;border-radius:12px;background:#2463EB;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ mail.action.label }}</a>
            </p>
          {% endif %}
          {% if marker %}
            <p style="margin:0 0 8px;color:#5C6B7F;font-size:12px;line-height:18px">{{ marker_label }} {{ marker }}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding:16px 32px;color:#5C6B7F;font-size:12px;line-height:18px;text-align:center">
          {{ footer }}<br>
          {{ settings.operator_name }}, {{ settings.operator_street }} {{ settings.operator_building_number }}, {{ settings.operator_postal_code }} {{ settings.operator_town }}
        </td>
      </tr>
    </table>
  </body>
</html>
