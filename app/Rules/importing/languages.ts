import type { LanguageCode } from '../dateParsers';

/** chrono reads single dates. The patterns add the words for repeats, in lower case. */
export interface Language {
  code: LanguageCode;
  every: RegExp;
  daily: RegExp;
  workdays: RegExp;
}

export const ENGLISH: Language = {
  code: 'en',
  every: /^(?:every|ev|each|weekly on)!? |^(?:week|month|quarter|year)ly/,
  daily: /^(?:daily|ev(?:ery)?!? ?(?:1 )?(?:day|morning|afternoon|evening|night))$/,
  workdays: /^(?:ev(?:ery)?!? (?:week|work) ?day|weekdays)$/,
};

/** By Todoist's `DATE_LANG`. */
export const LANGUAGES = new Map<string, Language>(
  Object.entries({
    en: ENGLISH,
    de: {
      code: 'de',
      every: /^(?:jede[nrs]?|alle)!? |^(?:wöchent|monat|jähr)lich/,
      daily: /^(?:täglich|jeden!? tag)$/,
      workdays: /^(?:werktags|jeden!? (?:werk|wochen|arbeits)tag)$/,
    },
    es: {
      code: 'es',
      every: /^(?:cada|todos los)!? /,
      daily: /^(?:cada!? día|todos los días|diariamente)$/,
      workdays: /^cada!? día labora(?:ble|l)$/,
    },
    fr: {
      code: 'fr',
      every: /^(?:chaque|tous les)!? /,
      daily: /^(?:chaque!? jour|tous les jours)$/,
      workdays: /^(?:chaque|tous les)!? jours? ouvr(?:é|able)s?$/,
    },
    ja: { code: 'ja', every: /^毎週? ?/, daily: /^毎日$/, workdays: /^毎?平日$/ },
    ko: {
      code: 'ko',
      every: /^매주? ?/,
      daily: /^매일$/,
      workdays: /^(?:매 ?)?평일(?:마다)?$/,
    },
    nl: {
      code: 'nl',
      every: /^(?:elke?|iedere?)!? /,
      daily: /^(?:dagelijks|(?:elke|iedere)!? dag)$/,
      workdays: /^(?:elke|iedere)!? werkdag$/,
    },
    pt: {
      code: 'pt',
      every: /^(?:tod[oa]s? ?(?:[oa]s)?|cada)!? /,
      daily: /^(?:todo!? dia|todos os dias|diariamente)$/,
      workdays: /^(?:todo!? dia útil|todos os dias úteis)$/,
    },
  }),
);
