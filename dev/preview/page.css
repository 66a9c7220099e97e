/* Phones know a font by its PostScript name, so each weight is a family of its own. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: gainsboro;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: white;
}

/* A phone draws no ring around the field in use. */
input,
textarea {
  outline: none;
}

@media (min-width: 600px) {
  #phone {
    width: 390px;
    max-height: 844px;
    border-radius: 20px;
    box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  }
}

/* As on a phone, a covered screen keeps its layout. Rows of no height would all count as in view. */
div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
