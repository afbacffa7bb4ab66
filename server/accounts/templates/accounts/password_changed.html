{% extends "core/page.html" %}

{% block title %}Password changed{% endblock %}

{% block content %}
  <h1>Password changed</h1>
  <p>You're signed out on every phone. Sign in again with your new password.</p>
  <a class="button" href="chalkline://">Open Chalkline</a>
{% endblock %}
