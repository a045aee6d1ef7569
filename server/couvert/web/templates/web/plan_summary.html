{% from "web/components.html" import render_account_avatar, render_csrf_field %}
{% set limits = plan_limits[account.plan] %}
<section class="card summary">
  <div class="cluster">
    {{ render_account_avatar(account) }}
    <div>
      <h2>{{ account.name }}</h2>
      <p class="muted">{{ t("account." ~ account.type) }} · {{ account.plan | title }}</p>
    </div>
  </div>
  {% if sees_all_mail %}
    <div class="columns">
      {% if limits.upload_count %}
        {% set used_count = account.starter_uploads_used %}
        <div class="meter">
          <p class="row">
            <strong>{{ t("account.uploads") }}</strong>
            {{ t("account.uploads_used", used=used_count, limit=limits.upload_count) }}
          </p>
          <div class="segments{% if used_count >= limits.upload_count %} exhausted{% endif %}" aria-hidden="true">
            {% for index in range(limits.upload_count) %}<span{% if index < used_count %} class="used"{% endif %}></span>{% endfor %}
          </div>
        </div>
      {% endif %}
      <div class="meter">
        <p class="row">
          <strong>{{ t("account.storage") }}</strong>
          {{ t("account.storage_used", used=format_size(account.storage_used_bytes), limit=format_size(limits.storage_bytes)) }}
        </p>
        <progress value="{{ account.storage_used_bytes }}" max="{{ limits.storage_bytes }}" aria-hidden="true"></progress>
      </div>
    </div>
  {% endif %}
  {% set is_ending_unpaid = plan_end and plan_end.cause == "unpaid_bill" %}
  {% if is_ending_unpaid %}
    <p><span class="pill tone-warning">{{ t("account.ends_unpaid", date=format_date(plan_end.last_day)) }}</span></p>
  {% endif %}
  {% if subscription and subscription.is_cancelled %}
    <div class="row">
      {% if not is_ending_unpaid %}
        <span class="pill tone-warning">{{ t("account.ends", date=format_date(subscription.period_end)) }}</span>
      {% endif %}
      {% if can_manage_plan %}
        <form method="post" action="{{ url_for('web.plans.resume_plan', account_id=account.id) }}">
          {{ render_csrf_field() }}
          <button class="button small">{{ t("account.resume") }}</button>
        </form>
      {% endif %}
    </div>
  {% elif subscription %}
    <div class="row">
      {% if not is_ending_unpaid %}
        <span class="pill tone-success">{{ t("account.renews", date=format_date(subscription.renewal_date)) }}</span>
      {% endif %}
      {% if can_manage_plan %}
        <a class="button text tone-danger" href="{{ url_for('web.plans.show_cancellation_form', account_id=account.id) }}">
          {{ t("account.cancel") }}
        </a>
      {% endif %}
    </div>
  {% endif %}
</section>
