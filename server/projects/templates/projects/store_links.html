{% if app_store_url or play_store_url %}
  <div class="stores">
    {% if app_store_url %}<a class="button secondary" href="{{ app_store_url }}">App Store</a>{% endif %}
    {% if play_store_url %}<a class="button secondary" href="{{ play_store_url }}">Google Play</a>{% endif %}
  </div>
{% endif %}
