import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import { DARK_THEME } from '../app/Constants/theme';

const SPLASH = {
  logo: 'assets/splash-logo.png',
  logoWidth: 120,
  background: DARK_THEME.background,
  assetsOutput: 'build/bootsplash',
};

/** Told of the web platform, BootSplash would rewrite public/index.html, which has its own splash. */
const withPhoneSplash: ConfigPlugin = (config) => ({
  ...withPlugins({ ...config, platforms: ['ios', 'android'] }, [
    ['react-native-bootsplash', SPLASH],
  ]),
  platforms: config.platforms,
});

export default withPhoneSplash;
