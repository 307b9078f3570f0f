import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

import { DARK_THEME, LIGHT_THEME, type Theme } from '../app/Constants/theme';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

const accentOf =
  ({ accent }: Theme): ResourceMod =>
  (colors) => ({
    ...colors,
    modResults: Colors.assignColorValue(colors.modResults, { name, value: accent.text }),
  });

const accentInTheme: ResourceMod = (styles) => ({
  ...styles,
  modResults: Styles.assignStylesValue(styles.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`,
  }),
});

/** Android's time picker and text selection are teal unless the theme names an accent. */
const withAndroidAccent: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withAndroidColors, accentOf(LIGHT_THEME)],
    [withAndroidColorsNight, accentOf(DARK_THEME)],
    [withAndroidStyles, accentInTheme],
  ]);

export default withAndroidAccent;
