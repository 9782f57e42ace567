import {expect, test} from '@playwright/test';
import {findControl, openPanel, openPreview, tapControls} from './support/preview';
import {BANS, expectSampleDraft, PICKS} from './support/sampleDraft';

test.use({viewport: {width: 1280, height: 840}});

async function enterHero(panel, heroName) {
    const tile = new RegExp(`^${heroName}$`);
    if (!(await findControl(panel, tile).isVisible())) {
        await tapControls(panel, new RegExp(`^(\\w )?${heroName[0]}( \\w)?$`));
    }
    await tapControls(panel, tile);
}

test('shows a whole draft entered in the panel on the Draft screen', async ({page}) => {
    await openPreview(page);
    await tapControls(page, 'I am ally 2');
    const panel = await openPanel(page);
    // The picker advances by itself, apart from the first team and the return to the suggestions on the player's turn.
    const extraTapsBySlot = {'Enemy 1': ['Enemy 0/5'], 'My hero': ['My hero']};

    await tapControls(panel, '0 bans');
    for (const heroName of BANS) {
        await enterHero(panel, heroName);
    }
    for (const [slotName, heroName] of PICKS) {
        await tapControls(panel, ...(extraTapsBySlot[slotName] ?? []));
        await enterHero(panel, heroName);
    }

    await expectSampleDraft(page);
});

test('closes the panel from its rail', async ({page}) => {
    await openPreview(page);
    const panel = await openPanel(page);

    await tapControls(panel, 'Close panel');

    await expect(panel).toBeHidden();
});
