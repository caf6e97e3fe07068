/* react-native-web ignores `thumbColor` while a switch is on; the phones do not. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A phone draws no focus ring around a text field. */
input:focus {
  outline: none;
}
