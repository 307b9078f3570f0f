import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

interface OnCreateCode {
  /** Marks the lines, so that another prebuild replaces them. */
  tag: string;
  kotlin: string;
  place: 'beforeSuper' | 'afterSuper';
}

export const withOnCreateCode: ConfigPlugin<OnCreateCode> = (config, { tag, kotlin, place }) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: kotlin,
      tag,
      anchor: /super\.onCreate\(/,
      offset: place === 'beforeSuper' ? 0 : 1,
      comment: '    //',
    }).contents;
    return activity;
  });
