{% extends "core/page.html" %}

{% block title %}Invite{% endblock %}

{% block content %}
  {% if error_code == "invite_expired" %}
    <h1>This invite has expired</h1>
    <p>Ask the person who invited you to send a new one.</p>
  {% elif error_code == "invite_revoked" %}
    <h1>This invite was revoked</h1>
    <p>Look for a newer invite, or ask the person who invited you to send one.</p>
  {% elif error_code == "invite_used" %}
    <h1>This invite was already used</h1>
    <p>If that was you, the project is waiting in the app. If not, ask for a new invite.</p>
  {% elif error_code == "project_archived" %}
    <h1>This project is archived</h1>
    <p>Nobody can join it right now. Ask the person who invited you to reopen it.</p>
  {% else %}
    <h1>We can't find this invite</h1>
    <p>Check that you opened the whole link, or ask for a new invite.</p>
  {% endif %}
  <a class="button secondary" href="chalkline://">Open Chalkline</a>
{% endblock %}
