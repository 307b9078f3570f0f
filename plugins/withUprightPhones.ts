import type { ConfigPlugin } from 'expo/config-plugins';

import { withOnCreateCode } from './withOnCreateCode';

const LOCK = `    if (resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }`;

/** Android's manifest has one orientation for phones and tablets alike. */
const withUprightPhones: ConfigPlugin = (config) =>
  withOnCreateCode(config, { tag: 'upright-phones', kotlin: LOCK, place: 'afterSuper' });

export default withUprightPhones;
