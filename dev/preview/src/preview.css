/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
