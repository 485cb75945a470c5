/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
