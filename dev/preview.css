/* A phone selects no text during a drag, and draws neither scroll bars nor a focus ring. */
body {
  user-select: none;
}

* {
  scrollbar-width: none;
}

input {
  outline: none;
}
