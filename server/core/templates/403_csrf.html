{% extends "core/page.html" %}

{% block title %}That didn't go through{% endblock %}

{% block content %}
  <h1>That didn't go through</h1>
  <p>Nothing was changed. Allow cookies for this site, then open the link in your e-mail again.</p>
{% endblock %}
