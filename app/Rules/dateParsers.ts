// Reach this file only through `import()`. Quick add and the importer both need chrono, and the
// bundler loads at launch whatever two deferred chunks share.
import * as de from 'chrono-node/de';
import * as en from 'chrono-node/en';
import * as es from 'chrono-node/es';
import * as fr from 'chrono-node/fr';
import * as ja from 'chrono-node/ja';
import * as ko from 'chrono-node/ko';
import * as nl from 'chrono-node/nl';
import * as pt from 'chrono-node/pt';

export type LanguageCode = 'de' | 'en' | 'es' | 'fr' | 'ja' | 'ko' | 'nl' | 'pt';

export type DateParsers = Record<LanguageCode, () => en.Chrono>;

/** Functions, so that a language's code runs only when it is asked for. */
export const DATE_PARSERS: DateParsers = {
  de: () => de.casual,
  en: () => en.casual,
  es: () => es.casual,
  fr: () => fr.casual,
  ja: () => ja.casual,
  ko: () => ko.casual,
  nl: () => nl.casual,
  pt: () => pt.casual,
};
