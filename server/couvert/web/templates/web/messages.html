{% from "web/components.html" import render_alert %}
{% for notice in get_flashed_messages(category_filter=["message"]) %}
  {{ render_alert(t("notice." ~ notice), "success", tone="success", role="status") }}
{% endfor %}
{% for code in ([error_code] if error_code else get_flashed_messages(category_filter=["form_error"])) %}
  {{ render_alert(t("form_error." ~ code), "alert", tone="danger", role="alert") }}
{% endfor %}
