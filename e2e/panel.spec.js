import {expect, test} from '@playwright/test';
import {findControl, openPanel, openPreview, tapControls} from './support/preview';
import {BANS, expectSampleDraft} from './support/sampleDraft';

test.use({viewport: {width: 1280, height: 840}});

async function enterHeroes(panel, ...heroNames) {
    for (const heroName of heroNames) {
        const tile = new RegExp(`^${heroName}$`);
        if (!(await findControl(panel, tile).isVisible())) {
            await tapControls(panel, new RegExp(`^(\\w )?${heroName[0]}( \\w)?$`));
        }
        await tapControls(panel, tile);
    }
}

async function addPoolHeroes(page, ...heroNames) {
    await tapControls(page, 'Preparation', /Star the heroes you play/);
    for (const heroName of heroNames) {
        await page.getByRole('textbox').fill(heroName);
        await tapControls(page, heroName);
    }
    await tapControls(page, 'Back');
}

/** Expects three whole pick suggestions, led by one of the player's heroes. */
async function expectMyTurn(panel, heroName) {
    const rows = panel.getByRole('button', {name: /^Pick .+\. /});

    await expect(rows).toHaveCount(3);
    await expect(rows.first()).toHaveAccessibleName(new RegExp(`^Pick ${heroName}\\. My hero`));
    await expect(rows.last()).toBeInViewport({ratio: 1});
}

async function expectSlots(panel, ...slotLabels) {
    for (const name of slotLabels) {
        await expect(panel.getByRole('button', {name, exact: true})).toBeVisible();
    }
}

for (const screenSize of ['780x360', '640x320']) {
    test(`plays two matches in a row in the panel at ${screenSize}`, async ({page}) => {
        test.slow();
        await openPreview(page);
        await addPoolHeroes(page, 'Miya', 'Minotaur');
        await page.getByLabel('Game screen').selectOption(screenSize);
        const panel = await openPanel(page);

        await test.step('first match: ten bans, the enemy first, and the player second in a paired turn', async () => {
            await tapControls(panel, 'Reset', '2', 'Gold', 'Enemy', 'Start', 'Enter bans');
            await enterHeroes(panel, ...BANS, 'Estes');
            await expectMyTurn(panel, 'Miya');
            await tapControls(panel, 'Pick Miya', 'Ally 1');
            await enterHeroes(panel, 'Ling', 'Layla', 'Fanny', 'Kagura', 'Terizla', 'Valir', 'Chou', 'Khufra');

            await expect(panel.getByRole('tab', {name: 'Build', selected: true})).toBeVisible();
            await expectSampleDraft(page);
        });

        await test.step('second match: six bans, and the player opens with a hero for a teammate', async () => {
            await tapControls(panel, 'Next match', '1', 'Us', 'Reset', 'Enter bans');
            await enterHeroes(panel, ...BANS.slice(0, 6));
            await tapControls(panel, 'Ally');
            await expectMyTurn(panel, 'Miya');
            await tapControls(panel, 'My hero');
            await enterHeroes(panel, 'Minotaur', 'Estes', 'Eudora', 'Ling', 'Kagura');
            await enterHeroes(panel, 'Fanny', 'Chou', 'Terizla', 'Obsidia', 'Layla');
            await tapControls(panel, 'Draft');

            await expectSlots(panel, 'My hero, Minotaur, Gold', 'Enemy 2, Eudora', 'Enemy 5, Layla');
        });

        await test.step('the trade moves my lane to the received hero', async () => {
            await tapControls(panel, 'Ally 5, Obsidia', 'This is my hero');

            await expectSlots(panel, 'My hero, Obsidia, Gold', 'Ally 1, Minotaur, Roam');
        });

        await test.step('the handle opens the build of the received hero', async () => {
            await tapControls(panel, 'Close panel');
            await page.getByTestId('game-screen').getByRole('button').tap();

            await expect(panel.getByRole('tab', {name: 'Build', selected: true})).toBeVisible();
            await expect(panel.getByText('Obsidia').filter({visible: true})).toBeVisible();
        });
    });
}

test('closes the panel from its rail', async ({page}) => {
    await openPreview(page);
    const panel = await openPanel(page);

    await tapControls(panel, 'Close panel');

    await expect(panel).toBeHidden();
});
