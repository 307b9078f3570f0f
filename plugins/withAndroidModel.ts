import { type ConfigPlugin, withGradleProperties, withSettingsGradle } from 'expo/config-plugins';

const LINKING = 'expoAutolinking.useExpoModules()';
const SEARCH_PATH =
  "expoAutolinking.searchPaths = [new File(rootDir, '../modules/optional').canonicalPath]";

/** ML Kit's Prompt API needs Android 8. */
const MIN_SDK = { type: 'property', key: 'android.minSdkVersion', value: '26' } as const;

/** Links Android's language model, which autolinking does not find unless it is told where to look. */
const withAndroidModel: ConfigPlugin<{ enabled: boolean }> = (config, { enabled }) => {
  if (!enabled) return config;

  const linked = withSettingsGradle(config, (settings) => {
    const { contents } = settings.modResults;
    if (!contents.includes(LINKING)) throw new Error(`settings.gradle does not call ${LINKING}`);
    if (!contents.includes(SEARCH_PATH)) {
      settings.modResults.contents = contents.replace(LINKING, `${SEARCH_PATH}\n${LINKING}`);
    }
    return settings;
  });

  return withGradleProperties(linked, (properties) => {
    const others = properties.modResults.filter(
      (item) => item.type !== 'property' || item.key !== MIN_SDK.key,
    );
    return { ...properties, modResults: [...others, MIN_SDK] };
  });
};

export default withAndroidModel;
