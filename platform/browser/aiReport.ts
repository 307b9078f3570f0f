import type { AiReport, PromptMessage } from '@Types/aiReport';

/** The part of the browser's Prompt API that the report uses. */
declare const LanguageModel: {
  availability(options: object): Promise<string>;
  create(options: { initialPrompts: PromptMessage[]; signal?: AbortSignal }): Promise<{
    prompt(input: string, options: { signal?: AbortSignal }): Promise<string>;
    destroy(): void;
  }>;
};

const IN_ENGLISH = { expectedOutputs: [{ type: 'text', languages: ['en'] }] };

const isAvailable = async (): Promise<boolean> =>
  typeof LanguageModel !== 'undefined' &&
  (await LanguageModel.availability(IN_ENGLISH)) === 'available';

export const createBrowserAiReport = (): AiReport => ({
  isAvailable,
  summarize: async (stats, signal) => {
    const [instructions, figures] = (await import('@Rules/reportPrompt')).reportPrompt(stats);
    // Making a session is what would start a download.
    if (!(await isAvailable())) throw new Error('The model is not on this device');
    const options = { ...IN_ENGLISH, initialPrompts: [instructions], signal };
    const session = await LanguageModel.create(options);
    return session.prompt(figures.content, { signal }).finally(() => session.destroy());
  },
});
