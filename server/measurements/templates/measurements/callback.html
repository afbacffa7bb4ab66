{% extends "core/page.html" %}

{% block title %}Measurement account{% endblock %}

{% block content %}
  <h1>Finish in the app</h1>
  <p>To connect your measurement account, sign in to it from the Account tab in Chalkline.</p>
  <a class="button" href="chalkline://">Open Chalkline</a>
{% endblock %}
