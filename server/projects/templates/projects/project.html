{% extends "core/page.html" %}

{% block title %}Open your project{% endblock %}

{% block content %}
  <h1>Continue in the app</h1>
  <p>Your project's messages, plans and change orders are in Chalkline on your phone.</p>
  <a class="button" href="chalkline://projects/{{ project_id }}">Open in Chalkline</a>
  {% include "projects/store_links.html" %}
{% endblock %}
