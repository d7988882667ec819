@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 400 700;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #dde3e8;
  overflow: hidden;
}

#root {
  display: flex;
  margin: 0 auto;
  max-width: 600px;
}

/* The rest changes nothing on screen. It cuts the browser's work at each keystroke. */

/* A change inside a contained box of fixed size and place is laid out no further than that box. */
input {
  contain: strict;
}

#root [data-part='page'] {
  contain: strict;
  position: absolute;
  inset: 0;
}

/* A flex column lays out its children twice, once to measure them. A block does it once. */
#root [data-part='page'],
#root [data-part='rows'] {
  display: block;
}

/* Every View is a paint layer, and each frame sorts them all. In a long table, one for a row is enough. */
#root [data-part='row'] div {
  position: static;
  z-index: auto;
}
