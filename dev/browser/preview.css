/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A horizontal drag must not navigate through the browser history. */
html,
body {
  overscroll-behavior: none;
}
