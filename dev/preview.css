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
