const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function setColor(colorsConfig, value) {
  AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, { name: COLOR_NAME, value });
  return colorsConfig;
}

function addColorToTheme(stylesConfig) {
  AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return stylesConfig;
}

/** Colours Android's alert buttons, date picker and text selection, which are otherwise teal. */
function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (colorsConfig) => setColor(colorsConfig, light)],
    [withAndroidColorsNight, (colorsConfig) => setColor(colorsConfig, dark)],
    [withAndroidStyles, addColorToTheme],
  ]);
}

module.exports = withAndroidAccentColor;
