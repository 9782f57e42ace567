import {openPanel, openPreview, tapControls} from '../../e2e/support/preview';
import {getTranslator} from '../../src/app/i18n/translator';
import {
    createTrialState,
    FALLBACK_BUILD,
    FIXABLE_CONFLICT,
    LONG_NAMES,
    MID_DRAFT,
    MY_TURN,
    PREPARATIONS,
    UNFIXABLE_CONFLICT,
} from './storedStates';

const PREPARED_DRAFT = {...MID_DRAFT, ...PREPARATIONS};
const ANIMATION_DURATION_MS = 400;

/** Each scene is a stored `state`, preview `controls` to set, control names to tap, and a search `query` to type. */
function listAppScenes(t) {
    const [tierList, preparation, overlay, about] = [
        'tabs.TierList',
        'tabs.Preparation',
        'tabs.Overlay',
        'about.title',
    ].map((key) => t(key));
    const lastEnemy = t('slot.enemies', {number: 5});
    const editorTaps = [
        preparation,
        t('preparation.addTitle'),
        'Alice',
        t('preparation.advance.lane'),
        t('preparation.advance.emblemId'),
    ];

    return {
        'draft-empty': {},
        'draft-my-turn': {state: MY_TURN},
        draft: {state: PREPARED_DRAFT},
        'draft-conflict': {state: FIXABLE_CONFLICT},
        'draft-conflict-no-fix': {state: UNFIXABLE_CONFLICT},
        'draft-complete': {state: LONG_NAMES},
        'draft-my-heroes-empty': {taps: [t('filter.title'), t('filter.myHeroes'), t('common.done')]},
        'sheet-filter': {state: MY_TURN, taps: [t('filter.title')]},
        'sheet-team-check': {state: MID_DRAFT, taps: [t('teamCheck.title')]},
        'sheet-rank': {state: MID_DRAFT, taps: [t('rank.title')]},
        'sheet-lane': {state: MID_DRAFT, taps: [t('lane.ofSlot', {name: t('slot.allies', {number: 3})})]},
        'sheet-reset': {state: MID_DRAFT, taps: [t('common.reset')]},
        picker: {state: MID_DRAFT, taps: [lastEnemy]},
        'picker-change-hero': {state: MID_DRAFT, taps: [t('slot.mine'), t('slot.changeHero')], query: 'la'},
        'picker-no-results': {state: MID_DRAFT, taps: [lastEnemy, 'Mage'], query: 'franco'},
        build: {state: PREPARED_DRAFT, taps: [t('slot.mine')]},
        'build-jungle': {state: LONG_NAMES, taps: [t('slot.mine')]},
        'build-fallback': {state: FALLBACK_BUILD, taps: [t('slot.mine')]},
        'tier-list': {taps: [tierList]},
        'tier-list-hero': {taps: [tierList, 'Fighter', /, Tier S,/]},
        'preparation-empty': {taps: [preparation]},
        preparation: {state: PREPARATIONS, taps: [preparation]},
        'preparation-step-1': {taps: editorTaps.slice(0, 2)},
        'preparation-step-2': {taps: editorTaps.slice(0, 3)},
        'preparation-step-3': {taps: editorTaps.slice(0, 4)},
        'preparation-step-4': {taps: editorTaps},
        'preparation-deleted': {state: PREPARATIONS, taps: [preparation, 'Chou', t('common.delete')]},
        'preparation-overwrite': {
            state: PREPARATIONS,
            taps: [preparation, 'Chou', 'Lane', 'Roam', 'Spell', t('preparation.advance.spellId')],
        },
        'overlay-not-started': {taps: [overlay]},
        'overlay-running': {state: createTrialState(5.6), taps: [overlay, t('overlay.start')]},
        'overlay-ad-failed': {
            state: createTrialState(25),
            controls: {'Ad outcome': 'failed'},
            taps: [overlay, t('overlay.watchAd')],
        },
        'overlay-ad-pending': {
            state: createTrialState(25),
            controls: {'Ad outcome': 'pending'},
            taps: [overlay, t('overlay.watchAd')],
        },
        'overlay-unlocked': {state: createTrialState(25), taps: [overlay, t('overlay.watchAd')]},
        'overlay-explainer': {controls: {Permission: 'missing'}, taps: [overlay, t('overlay.start')]},
        'overlay-start-failed': {controls: {Permission: 'start fails'}, taps: [overlay, t('overlay.start')]},
        'overlay-unavailable': {controls: {Permission: 'unavailable'}, taps: [overlay]},
        about: {taps: [about]},
        'about-language': {taps: [about, t('language.title')]},
        'about-credits': {taps: [about, t('credits.title')]},
    };
}

function listPanelScenes(t) {
    const lastEnemy = t('slot.enemies', {number: 5});

    return {
        panel: {state: PREPARED_DRAFT},
        'panel-my-turn': {state: {...MY_TURN, ...createTrialState(23.8)}},
        'panel-conflict': {state: FIXABLE_CONFLICT},
        'panel-complete': {state: LONG_NAMES},
        'panel-build': {state: PREPARED_DRAFT, taps: [/build/i]},
        'panel-build-jungle': {state: LONG_NAMES, taps: [/build/i]},
        'panel-picker': {state: MID_DRAFT, taps: [lastEnemy]},
        'panel-picker-initial': {state: MID_DRAFT, taps: [lastEnemy, 'L']},
        'panel-slot-editor': {state: FIXABLE_CONFLICT, taps: [t('slot.allies', {number: 3})]},
        'panel-slot-editor-empty': {state: MY_TURN, taps: [t('panel.lanes')]},
        'panel-bans': {state: MID_DRAFT, taps: [/^(8 bans?|bans? 8\/10)$/i]},
        'panel-reset': {state: MID_DRAFT, taps: [t('common.reset')]},
    };
}

function listScenes(language) {
    const t = getTranslator(language);

    return {...listAppScenes(t), ...listPanelScenes(t)};
}

export const SCENE_NAMES = Object.keys(listScenes('en'));

export function isPanelScene(sceneName) {
    return sceneName.startsWith('panel');
}

/** Returns a PNG of the scene on a screen of `size`, such as "360x780". */
export async function captureScene(page, {sceneName, language, size}) {
    const {state, controls, taps = [], query} = listScenes(language)[sceneName];
    const isPanel = isPanelScene(sceneName);
    const [width, height] = isPanel ? [1500, 1100] : size.split('x').map(Number);
    const controlValues = {
        Locale: language === 'id' ? 'id-ID' : 'en-US',
        ...controls,
        ...(isPanel && {'Game screen': size}),
    };

    await page.setViewportSize({width, height});
    await openPreview(page, {storedValues: state});
    for (const [label, value] of Object.entries(controlValues)) {
        await page.getByLabel(label, {exact: true}).selectOption(value);
    }
    await page.evaluate(() => window.scrollTo(0, 0));
    await tapControls(isPanel ? await openPanel(page, language) : page, ...taps);
    if (query) {
        await page.getByRole('textbox').fill(query);
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));

    return (isPanel ? page.getByTestId('game-screen') : page.locator('#phone')).screenshot();
}
