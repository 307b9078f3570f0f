import * as de from 'chrono-node/de';
import * as en from 'chrono-node/en';
import * as es from 'chrono-node/es';
import * as fr from 'chrono-node/fr';
import * as ja from 'chrono-node/ja';
import * as ko from 'chrono-node/ko';
import * as nl from 'chrono-node/nl';
import * as pt from 'chrono-node/pt';

/** chrono reads single dates. The patterns add the words for repeats, in lower case. */
export interface Language {
  dates: en.Chrono;
  every: RegExp;
  daily: RegExp;
  workdays: RegExp;
}

export const ENGLISH: Language = {
  dates: en.casual,
  every: /^(?:every|ev|each|weekly on)!? |^(?:week|month|quarter|year)ly/,
  daily: /^(?:daily|ev(?:ery)?!? ?(?:1 )?(?:day|morning|afternoon|evening|night))$/,
  workdays: /^(?:ev(?:ery)?!? (?:week|work) ?day|weekdays)$/,
};

/** By Todoist's `DATE_LANG`. */
export const LANGUAGES = new Map<string, Language>(
  Object.entries({
    en: ENGLISH,
    de: {
      dates: de.casual,
      every: /^(?:jede[nrs]?|alle)!? |^(?:wöchent|monat|jähr)lich/,
      daily: /^(?:täglich|jeden!? tag)$/,
      workdays: /^(?:werktags|jeden!? (?:werk|wochen|arbeits)tag)$/,
    },
    es: {
      dates: es.casual,
      every: /^(?:cada|todos los)!? /,
      daily: /^(?:cada!? día|todos los días|diariamente)$/,
      workdays: /^cada!? día labora(?:ble|l)$/,
    },
    fr: {
      dates: fr.casual,
      every: /^(?:chaque|tous les)!? /,
      daily: /^(?:chaque!? jour|tous les jours)$/,
      workdays: /^(?:chaque|tous les)!? jours? ouvr(?:é|able)s?$/,
    },
    ja: { dates: ja.casual, every: /^毎週? ?/, daily: /^毎日$/, workdays: /^毎?平日$/ },
    ko: {
      dates: ko.casual,
      every: /^매주? ?/,
      daily: /^매일$/,
      workdays: /^(?:매 ?)?평일(?:마다)?$/,
    },
    nl: {
      dates: nl.casual,
      every: /^(?:elke?|iedere?)!? /,
      daily: /^(?:dagelijks|(?:elke|iedere)!? dag)$/,
      workdays: /^(?:elke|iedere)!? werkdag$/,
    },
    pt: {
      dates: pt.casual,
      every: /^(?:tod[oa]s? ?(?:[oa]s)?|cada)!? /,
      daily: /^(?:todo!? dia|todos os dias|diariamente)$/,
      workdays: /^(?:todo!? dia útil|todos os dias úteis)$/,
    },
  }),
);
