{% extends "core/email.html" %}

{% block heading %}{{ heading }}{% endblock %}

{% block content %}
  {{ project.name }}
  <div class="panel" style="margin-top: 16px; padding: 16px; border-radius: 12px; background: #f1f5f9; font-size: 14px; line-height: 20px">
    <span
      class="{{ change_order.state }}"
      style="display: inline-block; padding: 2px 10px; border-radius: 12px; font-size: 12px; font-weight: 600;
        {% if change_order.state == 'pending' %}background: #fef3c7; color: #92400e
        {% elif change_order.state == 'approved' %}background: #d1fae5; color: #065f46
        {% elif change_order.state == 'rejected' %}background: #fee2e2; color: #b91c1c
        {% else %}background: #e2e8f0; color: #526077{% endif %}"
    >{{ change_order.get_state_display }}</span>
    <div class="text" style="margin-top: 8px; color: #0f172a; font-size: 16px; font-weight: 600; line-height: 22px">{{ change_order.title }}</div>
    <div class="text" style="color: #0f172a; font-size: 22px; font-weight: 700; line-height: 32px">{{ amount }}</div>
    {% if change_order.description %}<div style="margin-top: 4px">{{ change_order.description|linebreaksbr }}</div>{% endif %}
    <div style="margin-top: 12px">Posted by {{ change_order.created_by.display_name|default:"a former member" }}</div>
    {% if change_order.decided_at %}
      <div>{{ change_order.get_state_display }} by {{ change_order.decided_by_name }} on {{ change_order.decided_at|date:"M j, Y, H:i e" }}</div>
    {% endif %}
    {% if change_order.reason %}<div>Reason: {{ change_order.reason|linebreaksbr }}</div>{% endif %}
  </div>
{% endblock %}
