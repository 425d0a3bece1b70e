/* Makes the browser lay the app out as a phone does. */

body {
  background: #050d1a;
}

#root {
  max-width: 430px;
  margin-inline: auto;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, Text reads left as the layout's start and right as its end. */
[dir='ltr'] {
  --layout-start: left;
  --layout-end: right;
}

[dir='rtl'] {
  --layout-start: right;
  --layout-end: left;
}

#root .text-left {
  text-align: var(--layout-start);
}

#root .text-right {
  text-align: var(--layout-end);
}

/* The browser has no snapToInterval. */
[data-testid='feed-list'] {
  scroll-snap-type: y mandatory;
  overflow-anchor: none;
}

[data-testid='feed-card'],
[data-testid='feed-footer'] {
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

/* A covered screen keeps its layout on a phone. With display: none, lists lose their position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A dragged image would take the pointer from a carousel. */
img {
  -webkit-user-drag: none;
}
