import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const LOCK = `    if (resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }`;

/** Android's manifest has one orientation for phones and tablets alike. */
const withUprightPhones: ConfigPlugin = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: LOCK,
      tag: 'upright-phones',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activity;
  });

export default withUprightPhones;
