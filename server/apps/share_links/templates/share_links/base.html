<!doctype html>
<html lang="{{ locale }}" dir="{{ texts.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="#0B1D3A">
  <title>{% block title %}{% endblock %} · {{ texts.app_name }}</title>
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'share_links/mark.svg' %}{% endfilter %}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ texts.app_name }}">
  <meta property="og:locale" content="{{ texts.open_graph_locale }}">
  {% block head %}{% endblock %}
  {# Inline, so that the first paint needs one request. #}
  <style>{% include "share_links/page.css" %}</style>
</head>
<body>
  <header>
    <span class="brand">{% include "share_links/mark.svg" %}{{ texts.app_name }}</span>
    <a class="language" href="?lang={{ texts.other_locale }}" lang="{{ texts.other_locale }}" hreflang="{{ texts.other_locale }}">{{ texts.other_language }}</a>
  </header>
  {% block content %}{% endblock %}
</body>
</html>
