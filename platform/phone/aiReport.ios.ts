import { reportPrompt } from '@Rules/reportPrompt';
import type { AiReport } from '@Types/aiReport';

// Without topP the library samples greedily, and Regenerate would give the same words again.
const SAMPLING = { topP: 0.9, temperature: 0.7 };

// The library throws on import wherever its native half is missing, so a launch does not load it.
export const createPhoneAiReport = (): AiReport => ({
  isAvailable: async () => {
    const { AppleFoundationModels } = await import('@react-native-ai/apple');
    return AppleFoundationModels.isAvailable();
  },
  summarize: async (stats) => {
    const { AppleFoundationModels } = await import('@react-native-ai/apple');
    const parts = await AppleFoundationModels.generateText(reportPrompt(stats), SAMPLING);
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
});
