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

input {
  contain: strict;
}
