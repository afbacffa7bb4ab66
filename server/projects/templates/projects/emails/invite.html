{% extends "core/email.html" %}

{% block heading %}Join {{ invite.project.name }}{% endblock %}

{% block content %}
  <strong class="text" style="color: #0f172a">{{ invite.created_by.display_name }}</strong>
  {% if invite.created_by.company_name %}of {{ invite.created_by.company_name }}{% endif %}
  invited you as a {{ invite.get_role_display|lower }}.
  Chalkline keeps the job's messages, plans and change orders in one place.
  <div class="panel" style="margin-top: 20px; padding: 16px 8px; border-radius: 12px; background: #f1f5f9; font-size: 13px; text-align: center">
    Your invite code
    <div class="text" style="color: #0f172a; font-size: 30px; font-weight: 700; line-height: 36px; letter-spacing: 6px">{{ invite.code }}</div>
  </div>
{% endblock %}

{% block action %}Accept invite{% endblock %}

{% block footer %}This invite works once and expires in {{ lifetime.days }} days. If you weren't expecting it, you can ignore it.{% endblock %}
