{% extends "core/email.html" %}

{% block heading %}Reset your password{% endblock %}

{% block content %}Choose a new password for your Chalkline account. The link works once, for one hour.{% endblock %}

{% block action %}Choose a new password{% endblock %}

{% block footer %}Didn't ask for this? Ignore this e-mail and your password stays the same.{% endblock %}
