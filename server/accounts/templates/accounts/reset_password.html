{% extends "core/page.html" %}

{% block title %}Reset your password{% endblock %}

{% block content %}
  {% if validlink %}
    <h1>Choose a new password</h1>
    <p>For <strong>{{ form.user.email }}</strong>. You'll be signed out on every phone.</p>
    <form method="post" novalidate>
      {% csrf_token %}
      {# Tells a password manager which account the new password belongs to. #}
      <input autocomplete="username" value="{{ form.user.email }}" hidden>
      {% for field in form %}
        <div class="field">
          <label for="{{ field.id_for_label }}">{{ field.label }}</label>
          {{ field }}
          {% if field.errors %}
            {{ field.errors }}
          {% elif field.help_text %}
            <span id="{{ field.auto_id }}_helptext">{{ field.help_text }}</span>
          {% endif %}
        </div>
      {% endfor %}
      <button class="button">Save password</button>
    </form>
  {% else %}
    <h1>This link no longer works</h1>
    <p>A reset link works once, for one hour. Ask for a new one on the sign-in screen.</p>
    <a class="button" href="chalkline://">Open Chalkline</a>
  {% endif %}
{% endblock %}
