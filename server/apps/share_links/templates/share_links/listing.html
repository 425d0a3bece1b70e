{% extends "share_links/base.html" %}

{% block title %}{{ page.title }}{% endblock %}

{% block head %}
  <meta name="description" content="{{ page.summary }}">
  <link rel="canonical" href="{{ page_url }}">
  <meta property="og:url" content="{{ page_url }}">
  <meta property="og:title" content="{{ page.title }}">
  <meta property="og:description" content="{{ page.summary }}">
  <meta name="twitter:card" content="summary_large_image">
  {% with cover=page.photos.0 %}{% if cover %}
    <meta property="og:image" content="{{ cover.thumb_url }}">
  {% endif %}{% endwith %}
  {% if page.video %}
    <meta property="og:video" content="{{ page.video.url }}">
    <meta property="og:video:type" content="video/mp4">
    <meta property="og:video:width" content="{{ page.video.width }}">
    <meta property="og:video:height" content="{{ page.video.height }}">
  {% endif %}
{% endblock %}

{% block content %}
  <main class="listing">
    <div class="hero">
      {% if page.video %}
        <video class="{% if page.video.height > page.video.width %}portrait{% endif %}" src="{{ page.video.url }}" poster="{{ page.video.thumb_url }}" width="{{ page.video.width }}" height="{{ page.video.height }}" aria-label="{{ page.title }}" autoplay muted loop playsinline controls></video>
      {% elif page.photos %}
        <img src="{{ page.photos.0.url }}" width="{{ page.photos.0.width }}" height="{{ page.photos.0.height }}" alt="{{ page.title }}">
      {% endif %}
    </div>
    <div class="details">
      <span class="badge">{{ page.purpose }}</span>
      <div>
        <p class="price">{{ page.price }} <small>{{ page.rent_period }}</small></p>
        <h1>{{ page.title }}</h1>
        <p class="secondary">{{ page.location }}</p>
      </div>
      <dl class="facts">
        {% for label, value in page.facts %}
          <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
        {% endfor %}
      </dl>
      {% if page.video or page.photos|length > 1 %}
        <div class="photos">
          {% for photo in page.photos %}
            <a href="{{ photo.url }}"><img src="{{ photo.thumb_url }}" alt="{{ texts.photo }} {{ forloop.counter }}" loading="lazy"></a>
          {% endfor %}
        </div>
      {% endif %}
      {% if page.ad_license_number %}
        <p class="license"><span class="secondary">{{ texts.ad_license_number }}</span> <bdi>{{ page.ad_license_number }}</bdi></p>
      {% endif %}
      <div class="action"><a class="button" href="laqta://l/{{ listing_id }}">{{ texts.open_in_app }}</a></div>
      <p class="secondary hint">{{ texts.open_in_app_hint }}</p>
      {% include "share_links/store_links.html" %}
    </div>
  </main>
{% endblock %}
