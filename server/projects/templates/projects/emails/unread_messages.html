{% extends "core/email.html" %}

{% block content %}Open the chat to catch up. We won't e-mail you about new messages in this project again until you've read these.{% endblock %}
