@tailwind base;
@tailwind utilities;

@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

body {
  font-family: Inter, sans-serif;
}
