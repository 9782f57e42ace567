import {indexSlotGroupsByHeroId} from 'core/draft';
import {createPickerSimulator} from 'test/createPickerSimulator';
import {createDraft, createTestCatalog} from 'test/factories';

const BAN_IDS = Array.from({length: 10}, (_, index) => `ban-${index}`);
const SIX_BANS = BAN_IDS.slice(0, 6);
const NINE_BANS = BAN_IDS.slice(0, 9);
const PICK_IDS = ['miya', 'estes', 'eudora', 'tigreal', 'kagura', 'chou', 'ling', 'fanny', 'valir', 'layla'];
const catalog = createTestCatalog({heroes: [...PICK_IDS, ...BAN_IDS].map((id) => ({id}))});

/** Opens the picker on a slot named like "allies 0". */
function openPicker(slotName, draftFields = {}) {
    const [slotGroup, slotIndex] = slotName.split(' ');
    const picker = createPickerSimulator({catalog, draft: createDraft({myIndex: 4, ...draftFields})});
    picker.openSlot({slotGroup, slotIndex: Number(slotIndex)});

    return picker;
}

function getViewName({slot, asksFirstPick}) {
    if (slot === null) {
        return 'suggestions';
    }

    return asksFirstPick ? 'question' : `${slot.slotGroup} ${slot.slotIndex}`;
}

/** Enters any free hero, and returns the name of the view that follows. */
function enterFreeHero(picker) {
    picker.enterHero(PICK_IDS.find((heroId) => !indexSlotGroupsByHeroId(picker.draft).has(heroId)));

    return getViewName(picker);
}

it('keeps the slot being replaced on a tap on its full team', () => {
    const picker = openPicker('enemies 2', {enemies: PICK_IDS.slice(0, 5)});

    picker.selectGroup('enemies');

    expect(getViewName(picker)).toBe('enemies 2');
});

describe('during the bans', () => {
    it('advances to the next ban', () => {
        expect(enterFreeHero(openPicker('bans 0'))).toBe('bans 1');
    });

    it('advances to the opening pick after the tenth ban', () => {
        expect(enterFreeHero(openPicker('bans 9', {bans: NINE_BANS, firstPickGroup: 'enemies'}))).toBe('enemies 0');
    });

    it('ends the bans at any count on a tap on a team', () => {
        const picker = openPicker('bans 6', {bans: SIX_BANS});

        picker.selectGroup('enemies');

        expect(picker.draft.areBansEnded).toBe(true);
    });

    it('resumes the picks after a late tenth ban', () => {
        const picker = openPicker('bans 9', {bans: NINE_BANS, firstPickGroup: 'allies', enemies: ['estes']});

        expect(enterFreeHero(picker)).toBe('enemies 1');
    });

    it('stays on the ban when the first pick is stated', () => {
        const picker = openPicker('bans 6', {bans: SIX_BANS});

        picker.stateFirstPick('enemies');

        expect(getViewName(picker)).toBe('bans 6');
    });
});

describe('with an unknown first pick', () => {
    it('asks after the tenth ban', () => {
        expect(enterFreeHero(openPicker('bans 9', {bans: NINE_BANS, myIndex: 0}))).toBe('question');
    });

    it('asks when a tap on a team ends the bans', () => {
        const picker = openPicker('bans 6', {bans: SIX_BANS});

        picker.selectGroup('enemies');

        expect(getViewName(picker)).toBe('question');
    });

    it('asks when a pick ends the bans', () => {
        expect(enterFreeHero(openPicker('enemies 0', {bans: SIX_BANS}))).toBe('question');
    });

    it('does not ask again once the bans have ended', () => {
        expect(enterFreeHero(openPicker('enemies 0', {bans: SIX_BANS, areBansEnded: true}))).toBe('enemies 1');
    });

    it.each([
        ['allies', 'allies 0'],
        [null, 'enemies 0'],
    ])('follows the answer %s after a tap on Enemy', (firstPickGroup, expectedView) => {
        const picker = openPicker('bans 6', {bans: SIX_BANS});
        picker.selectGroup('enemies');

        picker.stateFirstPick(firstPickGroup);

        expect(getViewName(picker)).toBe(expectedView);
    });

    it('stays on the tapped team until that is full', () => {
        const picker = openPicker('enemies 0');

        const viewNames = Array.from({length: 5}, () => enterFreeHero(picker));

        expect(viewNames).toEqual(['enemies 1', 'enemies 2', 'enemies 3', 'enemies 4', 'allies 0']);
    });

    it('does not infer it from the first hero', () => {
        const picker = openPicker('enemies 0');

        picker.enterHero('estes');

        expect(picker.draft.firstPickGroup).toBeNull();
    });

    it('returns to the suggestions before my empty slot', () => {
        expect(enterFreeHero(openPicker('allies 0', {myIndex: 1}))).toBe('suggestions');
    });
});

describe('with a known first pick', () => {
    it('follows the order 1-2-2-2-2-1', () => {
        const picker = openPicker('enemies 0', {firstPickGroup: 'enemies'});

        const viewNames = Array.from({length: 8}, () => enterFreeHero(picker));

        expect(viewNames.join(', ')).toBe(
            'allies 0, allies 1, enemies 1, enemies 2, allies 2, allies 3, enemies 3, enemies 4',
        );
    });

    it('continues after the entered slot when an earlier one was skipped', () => {
        expect(enterFreeHero(openPicker('enemies 1', {firstPickGroup: 'allies'}))).toBe('allies 1');
    });

    it('returns to a skipped slot after the last one', () => {
        const picker = openPicker('enemies 4', {firstPickGroup: 'allies', allies: ['miya']});

        expect(enterFreeHero(picker)).toBe('enemies 0');
    });

    it('moves to the first empty slot of the new order on a correction', () => {
        const picker = openPicker('enemies 2', {firstPickGroup: 'allies', enemies: ['estes', 'ling']});

        picker.stateFirstPick('enemies');

        expect(getViewName(picker)).toBe('allies 0');
    });

    it.each([
        ['allies', 'enemies', 'enemies 0'],
        ['enemies', 'allies', 'allies 0'],
    ])('lets a tap on the other team win when the %s pick first', (firstPickGroup, slotGroup, expectedView) => {
        const picker = openPicker('bans 6', {bans: SIX_BANS, firstPickGroup, myIndex: 0});

        picker.selectGroup(slotGroup);

        expect(getViewName(picker)).toBe(expectedView);
    });

    it('opens my slot on a tap on Ally during the picks', () => {
        const picker = openPicker('enemies 0', {firstPickGroup: 'allies', myIndex: 0});

        picker.selectGroup('allies');

        expect(getViewName(picker)).toBe('allies 0');
    });
});

describe('with my hero entered early', () => {
    it('takes two enemies, then two allies, after my opening pick', () => {
        const picker = openPicker('allies 0', {myIndex: 0});
        ['miya', ...SIX_BANS].forEach(picker.enterHero);
        picker.selectGroup('enemies');
        picker.stateFirstPick('allies');

        ['estes', 'eudora', 'tigreal', 'kagura'].forEach(picker.enterHero);

        expect(picker.draft).toMatchObject({
            allies: ['miya', 'tigreal', 'kagura', null, null],
            enemies: ['estes', 'eudora', null, null, null],
        });
    });

    it.each([
        [2, 'bans 2'],
        [3, 'enemies 0'],
    ])('continues from my opening slot after %i bans with %s', (banCount, expectedView) => {
        const picker = openPicker('allies 0', {bans: BAN_IDS.slice(0, banCount), firstPickGroup: 'allies', myIndex: 0});

        expect(enterFreeHero(picker)).toBe(expectedView);
    });

    it('continues the bans when the opening pick is not mine', () => {
        expect(enterFreeHero(openPicker('allies 4', {bans: SIX_BANS, firstPickGroup: 'allies'}))).toBe('bans 6');
    });

    it('keeps the position in the pick order', () => {
        const picker = openPicker('allies 4', {firstPickGroup: 'allies', enemies: ['estes']});

        expect(enterFreeHero(picker)).toBe('enemies 1');
    });
});

describe('returns to the suggestions', () => {
    it('when I open the picks after the tenth ban', () => {
        const picker = openPicker('bans 9', {bans: NINE_BANS, firstPickGroup: 'allies', myIndex: 0});

        expect(enterFreeHero(picker)).toBe('suggestions');
    });

    it('when I open the picks after a tap on Ally', () => {
        const picker = openPicker('bans 6', {bans: SIX_BANS, firstPickGroup: 'allies', myIndex: 0});

        picker.selectGroup('allies');

        expect(getViewName(picker)).toBe('suggestions');
    });

    it('when I open the picks after my answer', () => {
        const picker = openPicker('allies 0', {myIndex: 0});

        picker.stateFirstPick('allies');

        expect(getViewName(picker)).toBe('suggestions');
    });

    it('when I am second in a paired turn', () => {
        expect(enterFreeHero(openPicker('enemies 0', {firstPickGroup: 'enemies', myIndex: 1}))).toBe('suggestions');
    });

    it('when my partner in the later slot picks before me', () => {
        const picker = openPicker('allies 1', {firstPickGroup: 'enemies', enemies: ['estes'], myIndex: 0});

        expect(enterFreeHero(picker)).toBe('suggestions');
    });

    it.each(['enemies', 'bans'])('after a replacement among the %s', (slotGroup) => {
        expect(enterFreeHero(openPicker(`${slotGroup} 0`, {[slotGroup]: ['estes']}))).toBe('suggestions');
    });

    it('without the question after a tenth ban that follows the picks', () => {
        const picker = openPicker('bans 9', {
            bans: NINE_BANS,
            allies: PICK_IDS.slice(0, 5),
            enemies: PICK_IDS.slice(5),
        });

        picker.enterHero('ban-9');

        expect(picker).toMatchObject({slot: null, asksFirstPick: false});
    });

    it('after the tenth pick', () => {
        const picker = openPicker('enemies 4', {allies: PICK_IDS.slice(0, 5), enemies: PICK_IDS.slice(5, 9)});

        expect(enterFreeHero(picker)).toBe('suggestions');
    });
});
