{# Needs `plans`. With `account` and `upgrades`, it marks the current plan and offers the upgrades. #}
{% from "web/components.html" import render_checklist_item, render_icon %}
<h2>{{ t("plans.title") }}</h2>
<div class="columns">
  {% for plan in plans %}
    {% set limits = plan_limits[plan] %}
    {% set price = get_yearly_price(plan) %}
    {% set is_current = account and account.plan == plan %}
    <article class="card plan{% if is_current %} current{% endif %}" aria-label="{{ plan | title }}">
      <header>
        <div class="row">
          <h3>{{ plan | title }}</h3>
          {% if is_current %}<span class="pill">{{ t("plans.current") }}</span>{% endif %}
        </div>
        <p class="muted">{{ t("plans." ~ plan) }}</p>
      </header>
      <p class="price">
        <strong>{{ format_chf(price) }}</strong>
        {% if price %}<span class="muted">{{ t("plans.per_year") }}</span>{% endif %}
      </p>
      <ul class="checklist">
        {% if limits.upload_count %}
          {{ render_checklist_item(t("plans.limited_documents", count=limits.upload_count)) }}
        {% else %}
          {{ render_checklist_item(t("plans.unlimited_documents")) }}
        {% endif %}
        {{ render_checklist_item(t("plans.storage", size=format_size(limits.storage_bytes))) }}
        {{ render_checklist_item(t("plans.payments")) }}
        {% if limits.allows_redirecting %}
          {{ render_checklist_item(t("plans.redirecting")) }}
        {% else %}
          {{ render_checklist_item(t("plans.no_redirecting"), is_included=false) }}
        {% endif %}
      </ul>
      {% if plan in upgrades %}
        <a class="button{% if plan != upgrades[0] %} tinted{% endif %}"
           href="{{ url_for('web.plans.show_upgrade_form', account_id=account.id, plan=plan) }}">
          {{ t("plans.upgrade", plan=plan | title) }}
        </a>
      {% endif %}
    </article>
  {% endfor %}
</div>
<p class="muted">{{ t("plans.vat", rate=format_percent(vat_rate), number=vat_number) }}</p>
<ul class="columns billing-facts">
  {% for fact, icon_name in (("immediate", "flash"), ("bill", "qr-code"), ("renewal", "calendar")) %}
    <li class="cluster">
      <span class="avatar">{{ render_icon(icon_name) }}</span>
      <div>
        <strong>{{ t("billing." ~ fact ~ "_title") }}</strong>
        <p class="muted">{{ t("billing." ~ fact) }}</p>
      </div>
    </li>
  {% endfor %}
</ul>
