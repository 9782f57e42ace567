import {createTestCatalog} from 'test/factories';
import {createLocalization} from '../createLocalization';
import {getTranslator} from '../translator';

it.each([
    ['formatPercent', 52.25, 'en', '52.3%'],
    ['formatPercent', 52.25, 'id', '52,3%'],
    ['formatPoints', 3, 'en', '+3.0'],
    ['formatPoints', -2.9, 'id', '−2,9'],
    ['formatInteger', 910, 'en', '910'],
    ['formatInteger', 2050, 'en', '2,050'],
    ['formatInteger', 2050, 'id', '2.050'],
    ['formatDate', '2026-12-28', 'id', '28 Des 2026'],
])('%s writes %s in %s as %s', (functionName, value, language, expectedText) => {
    const localization = createLocalization({t: getTranslator(language), language, catalog: createTestCatalog()});

    expect(localization[functionName](value)).toBe(expectedText);
});
