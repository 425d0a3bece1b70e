#!/bin/sh
# Derives every PNG in this directory from mark.svg. Requires rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

NAVY='#0B1D3A'
GOLD='#D4AF37'

# Usage: render_mark MARK_PIXELS CANVAS_PIXELS MARK_COLOR BACKGROUND_COLOR OUTPUT
render_mark() {
  rsvg-convert --width "$1" --height "$1" mark.svg |
    convert - -fill "$3" -colorize 100 -background "$4" -gravity center -extent "$2x$2" \
      +dither -colors 32 -strip "$5"
}

render_mark 256 256 "$GOLD" none mark.png
# The App Store rejects an icon with an alpha channel.
render_mark 620 1024 "$GOLD" "$NAVY" PNG8:icon.png
# Android masks these two to a central circle: 66 of 108 dp, and 192 of 288 dp.
render_mark 480 1024 "$GOLD" none adaptive-icon.png
render_mark 512 512 "$GOLD" none splash.png
# Android draws only the alpha channel of a notification icon.
render_mark 88 96 white none notification-icon.png
