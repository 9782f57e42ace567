// Breaks the Draft screen in one way per test, to show that the layout check reports it.
import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';
import {findLayoutFaults} from './findLayoutFaults';
import {readLayout} from './readLayout';

const BROKEN_STYLES_BY_FAULT = {
    'is truncated': {maxWidth: '30px', overflow: 'hidden', whiteSpace: 'nowrap', textOverflow: 'ellipsis'},
    'breaks inside a word': {maxWidth: '20px'},
    'is outside its container': {transform: 'translateX(-30px)'},
    'is covered': {transform: 'translateY(80px)'},
};

for (const [fault, brokenStyle] of Object.entries(BROKEN_STYLES_BY_FAULT)) {
    test(`reports a text that ${fault}`, async ({page}) => {
        await openPreview(page);
        await page
            .getByText('Your team', {exact: true})
            .evaluate((element, style) => Object.assign(element.style, style), brokenStyle);

        const faults = findLayoutFaults(await page.locator('#phone').evaluate(readLayout));

        expect(faults).toContain(`"Your team" ${fault}`);
    });
}
