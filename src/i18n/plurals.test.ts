it('selects plural forms on an engine without Intl.PluralRules, such as Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');

  jest.isolateModules(() => {
    jest.requireActual('./index');
    const { t } = jest.requireActual<typeof import('i18next')>('i18next');

    expect([0, 1, 2].map((count) => t('common.credits', { count }))).toEqual([
      '0 credits',
      '1 credit',
      '2 credits',
    ]);
  });
});
