@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-Medium';
  src: url('../../assets/fonts/Fraunces-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither a focus outline on a text field nor permanent scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * On a phone, a covered screen keeps its layout. The navigator's browser version collapses it, and
 * a virtualized list whose rows measure 0 then mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
