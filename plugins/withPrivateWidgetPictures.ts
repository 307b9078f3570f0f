import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const OPEN_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/** Removes the library's unguarded provider; `modules/widget-pictures` answers at its address. */
const withPrivateWidgetPictures: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    const application: { $: object; provider?: { $: Record<string, string> }[] } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== OPEN_PROVIDER),
      { $: { 'android:name': OPEN_PROVIDER, 'tools:node': 'remove' } },
    ];
    return manifest;
  });

export default withPrivateWidgetPictures;
