{% extends "core/page.html" %}

{% block title %}Join {{ invite.project.name }}{% endblock %}

{% block content %}
  <h1>Join {{ invite.project.name }}</h1>
  <p>
    <strong>{{ invite.created_by.display_name }}</strong> invited you as a {{ invite.get_role_display|lower }}.
    The job's messages, plans and change orders are all in one place.
  </p>
  <a class="button" href="chalkline://invite/{{ invite.token }}">Open in Chalkline</a>
  <section class="card">
    <h2>Don't have the app yet?</h2>
    <p>Install Chalkline, tap “Have an invite code?” and enter:</p>
    <p class="code">{{ invite.code }}</p>
    <p>Expires in {{ invite.expires_at|timeuntil }}</p>
    {% include "projects/store_links.html" %}
  </section>
{% endblock %}
