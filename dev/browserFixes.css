/* Makes react-native-web's controls look and size like their native counterparts. */

body {
  user-select: none;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
  caret-color: #4f9df5;
}

/* A native multiline field grows with its text. */
textarea {
  field-sizing: content;
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
/* Track and thumb. A selector such as `div:has(…) > *` would restyle the page on every insertion. */
div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(+ input[role='switch']) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: white !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
}
div:has(+ input[role='switch']:checked) {
  left: 22px !important;
}
div:has(> input[role='switch']:disabled) {
  opacity: 0.4;
}

/* On Linux, an installed Inter stands in for the system font, as in the design. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter-Regular');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter-SemiBold');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter Bold'), local('Inter-Bold');
}
