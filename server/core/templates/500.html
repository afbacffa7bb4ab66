{% extends "core/page.html" %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
  <h1>Something went wrong</h1>
  <p>The problem is on our side. Try again in a minute.</p>
{% endblock %}
