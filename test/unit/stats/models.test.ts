import { execFileSync } from 'node:child_process';

import { AppleFoundationModels } from '@react-native-ai/apple';
import { requireOptionalNativeModule } from 'expo';

import { reportPrompt } from '@Rules/reportPrompt';

import { createBrowserAiReport } from '../../../platform/browser/aiReport';
import { createPhoneAiReport as createIosAiReport } from '../../../platform/phone/aiReport.ios';
import { createPhoneAiReport as createAndroidAiReport } from '../../../platform/phone/aiReport.ts';
import withAndroidModel from '../../../plugins/withAndroidModel';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));
jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const STATS = { month: 'January 2027', tasksDone: 3, goals: [{ name: 'Study' }] };
const [INSTRUCTIONS, FIGURES] = reportPrompt(STATS);

describe('in a browser', () => {
  const report = createBrowserAiReport();
  const offerModel = (availability) => {
    const session = { prompt: jest.fn(async () => 'A good month.'), destroy: jest.fn() };
    const create = jest.fn(async () => session);
    globalThis.LanguageModel = { availability: async () => availability, create };
    return { session, create };
  };
  afterEach(() => delete globalThis.LanguageModel);

  test('with no Prompt API there is no report', async () => {
    expect(await report.isAvailable()).toBe(false);
  });

  test.each(['unavailable', 'downloadable', 'downloading'])(
    'no session is made while the model is %s',
    async (availability) => {
      const { create } = offerModel(availability);
      expect(await report.isAvailable()).toBe(false);
      await expect(report.summarize(STATS)).rejects.toThrow('not on this device');
      expect(create).not.toHaveBeenCalled();
    },
  );

  test('each report has a session that can be stopped, and is freed even after a failure', async () => {
    const { create, session } = offerModel('available');
    const { signal } = new AbortController();
    expect(await report.summarize(STATS, signal)).toBe('A good month.');
    expect(create).toHaveBeenCalledWith(
      expect.objectContaining({ initialPrompts: [INSTRUCTIONS], signal }),
    );
    expect(session.prompt).toHaveBeenCalledWith(FIGURES.content, { signal });

    session.prompt.mockRejectedValue(new Error('QuotaExceededError'));
    await expect(report.summarize(STATS)).rejects.toThrow('Quota');
    expect(session.destroy).toHaveBeenCalledTimes(2);
  });
});

describe('on iOS', () => {
  const report = createIosAiReport();

  test.each([true, false])('the system says whether the model is there: %s', async (answer) => {
    AppleFoundationModels.isAvailable.mockReturnValue(answer);
    expect(await report.isAvailable()).toBe(answer);
  });

  test('the report is the answer’s text parts, sampled so that a second one differs', async () => {
    AppleFoundationModels.generateText.mockResolvedValue([
      { type: 'text', text: 'A good ' },
      { type: 'tool-call', toolName: 'none', input: '' },
      { type: 'text', text: 'month.' },
    ]);
    expect(await report.summarize(STATS)).toBe('A good month.');
    expect(AppleFoundationModels.generateText).toHaveBeenCalledWith(
      [INSTRUCTIONS, FIGURES],
      expect.objectContaining({ topP: expect.any(Number) }),
    );
  });
});

describe('on Android', () => {
  const report = createAndroidAiReport();

  test('a build without the module has no report', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(await report.isAvailable()).toBe(false);
    await expect(report.summarize(STATS)).rejects.toThrow('no language model');
  });

  test('a build with the module gives it one prompt', async () => {
    const generate = jest.fn(async () => 'A good month.');
    requireOptionalNativeModule.mockReturnValue({ isAvailable: async () => true, generate });
    expect(await report.isAvailable()).toBe(true);
    expect(await report.summarize(STATS)).toBe('A good month.');
    expect(generate).toHaveBeenCalledWith(`${INSTRUCTIONS.content}\n\n${FIGURES.content}`);
  });

  test('autolinking finds the module only when it is told where to look', () => {
    const linked = (...searchPaths) =>
      execFileSync(
        process.execPath,
        [
          require.resolve('expo/bin/autolinking'),
          'resolve',
          '-p',
          'android',
          '--json',
          ...searchPaths,
        ],
        { encoding: 'utf8' },
      );
    expect(linked()).not.toContain('AndroidModelModule');
    const asked = linked('modules/optional');
    expect(asked).toContain('app.dayrondo.model.AndroidModelModule');
    expect(asked).toContain('HapticsModule');
  });

  test('the plugin tells it only when enabled, and only once', async () => {
    expect(withAndroidModel({ name: 'App' }, { enabled: false })).toEqual({ name: 'App' });

    const { android } = withAndroidModel({ name: 'App' }, { enabled: true }).mods;
    const apply = async (mod, modResults) => (await mod({ modResults, modRequest: {} })).modResults;
    const settings = await apply(android.settingsGradle, {
      contents: 'expoAutolinking.useExpoModules()',
    });
    expect((await apply(android.settingsGradle, settings)).contents).toMatch(
      /^expoAutolinking.searchPaths = .*modules\/optional.*\nexpoAutolinking.useExpoModules\(\)$/,
    );
    const minSdk = { type: 'property', key: 'android.minSdkVersion' };
    expect(await apply(android.gradleProperties, [{ ...minSdk, value: '24' }])).toEqual([
      { ...minSdk, value: '26' },
    ]);
  });
});
