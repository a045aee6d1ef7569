{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('web.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro render_csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{% macro render_alert(text, icon_name, tone=none, role=none) -%}
  <p class="alert{% if tone %} tone-{{ tone }}{% endif %}"{% if role %} role="{{ role }}"{% endif %}>
    {{ render_icon(icon_name) }}{{ text }}
  </p>
{%- endmacro %}

{% macro render_account_avatar(account, size="") -%}
  <span class="avatar tone-info {{ account.type }} {{ size }}" aria-hidden="true">
    {%- for word in account.name.split()[:2] %}{{ word[0] | upper }}{% endfor -%}
  </span>
{%- endmacro %}

{% macro render_checklist_item(text, is_included=true) -%}
  <li{% if not is_included %} class="excluded"{% endif %}>
    {{ render_icon("check" if is_included else "minus") }}{{ text }}
  </li>
{%- endmacro %}
