{% if app_store_url or play_store_url %}
  <p class="stores">
    {{ texts.get_app }}
    {% if app_store_url %}<a href="{{ app_store_url }}" lang="en">App Store</a>{% endif %}
    {% if play_store_url %}<a href="{{ play_store_url }}" lang="en">Google Play</a>{% endif %}
  </p>
{% endif %}
