{% extends "core/page.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
  <h1>Page not found</h1>
  <p>Check that you opened the whole link.</p>
  <a class="button" href="chalkline://">Open Chalkline</a>
{% endblock %}
