{% from "web/components.html" import render_alert %}
{% for notice in get_flashed_messages() %}
  {{ render_alert(t("notice." ~ notice), "success", tone="success", role="status") }}
{% endfor %}
{% if error_code %}
  {{ render_alert(t("form_error." ~ error_code), "alert", tone="danger", role="alert") }}
{% endif %}
