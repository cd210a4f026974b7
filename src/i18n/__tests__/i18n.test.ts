const nativePluralRules = Intl.PluralRules;
let i18n;
let activateLanguage;

beforeEach(() => {
  // As under Hermes, so that these tests run on the polyfill.
  delete Intl.PluralRules;
  jest.resetModules();
  ({ i18n, activateLanguage } = jest.requireActual('../i18n'));
});

afterEach(() => {
  Intl.PluralRules = nativePluralRules;
  jest.dontMock('../locales/fr.json');
});

test('installs the PluralRules polyfill', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});

test.each([
  ['en', 0, '0 songs'],
  ['en', 1, '1 song'],
  ['en', 100_000, '100,000 songs'],
  ['de', 100_000, '100.000 Titel'],
  ['fr', 0, '0 morceau'],
  ['fr', 2, '2 morceaux'],
  ['fr', 100_000, '100\u202f000 morceaux'],
  ['es', 0, '0 canciones'],
  ['es', 1, '1 canción'],
  ['es', 100_000, '100.000 canciones'],
  ['pt-BR', 0, '0 música'],
  ['pt-BR', 1, '1 música'],
  ['pt-BR', 2, '2 músicas'],
  ['pt-BR', 1001, '1.001 músicas'],
  ['ja', 1, '1曲'],
  ['ja', 100_000, '100,000曲'],
])('%s writes a count of %d as %s', (language, count, expected) => {
  activateLanguage(language, []);
  expect(i18n.t('library.counts.songs', { count })).toBe(expected);
});

test.each([
  ['en', 'Last connected Mar 5, 2026'],
  ['de', 'Zuletzt verbunden am 05.03.2026'],
  ['fr', 'Dernière connexion le 5 mars 2026'],
  ['es', 'Última conexión: 5 mar 2026'],
  ['pt-BR', 'Última conexão em 5 de mar. de 2026'],
  ['ja', '前回の接続：2026/03/05'],
])('%s writes a date as in "%s"', (language, expected) => {
  activateLanguage(language, []);
  expect(i18n.t('servers.status.lastConnected', { date: new Date(2026, 2, 5) })).toBe(expected);
});

test.each([
  ['en', 'en-US', /^Pauses at 11:30\sPM$/],
  ['en', 'en-GB', /^Pauses at 23:30$/],
  ['de', 'de-DE', /^Pausiert um 23:30$/],
])('%s uses the clock of the system locale %s', (language, languageTag, expected) => {
  activateLanguage(language, [languageTag]);
  const time = new Date(2026, 2, 5, 23, 30);
  expect(i18n.t('playback.sleep.pausesAtTime', { time })).toMatch(expected);
});

test('groups digits as the system region does', () => {
  activateLanguage('es', ['es-MX']);
  expect(i18n.t('library.counts.songs', { count: 12_345 })).toBe('12,345 canciones');
});

test('evaluates a catalogue only when its language is activated', () => {
  const evaluateFrench = jest.fn(() => ({}));
  jest.resetModules();
  jest.doMock('../locales/fr.json', evaluateFrench);
  ({ activateLanguage } = jest.requireActual('../i18n'));

  activateLanguage('de', []);
  expect(evaluateFrench).not.toHaveBeenCalled();
  activateLanguage('fr', []);
  expect(evaluateFrench).toHaveBeenCalledTimes(1);
});
