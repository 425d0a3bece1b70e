{% extends "share_links/base.html" %}

{% block title %}{{ texts.unavailable_title }}{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <meta property="og:title" content="{{ texts.unavailable_title }}">
  <meta property="og:description" content="{{ texts.unavailable_hint }}">
{% endblock %}

{% block content %}
  <main class="unavailable">
    <div class="tile">{% include "share_links/mark.svg" %}</div>
    <h1>{{ texts.unavailable_title }}</h1>
    <p class="secondary">{{ texts.unavailable_hint }}</p>
    <a class="button" href="laqta://">{{ texts.browse_in_app }}</a>
    {% include "share_links/store_links.html" %}
  </main>
{% endblock %}
