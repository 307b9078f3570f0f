// Android's version. The bundler gives iOS aiReport.ios.ts.
import { requireOptionalNativeModule } from 'expo';

import { reportPrompt } from '@Rules/reportPrompt';
import type { AiReport } from '@Types/aiReport';

/** modules/optional/android-model */
interface AndroidModel {
  isAvailable(): Promise<boolean>;
  generate(prompt: string): Promise<string>;
}

const linkedModel = (): AndroidModel | null => requireOptionalNativeModule('AndroidModel');

export const createPhoneAiReport = (): AiReport => ({
  isAvailable: async () => linkedModel()?.isAvailable() ?? false,
  summarize: async (stats) => {
    const model = linkedModel();
    if (!model) throw new Error('This build has no language model');
    const [instructions, figures] = reportPrompt(stats);
    return model.generate(`${instructions.content}\n\n${figures.content}`);
  },
});
