import {findNextEntrySlot, indexSlotGroupsByHeroId, setHero} from 'core/draft';
import {createDraft, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({heroes: Array.from({length: 20}, (_, index) => ({id: `hero-${index}`}))});

/** Fills slots named like "allies 0" in turn, and returns the name of the slot proposed after each. */
function listProposedSlots(myIndex, slotNames) {
    let draft = createDraft({myIndex});

    return slotNames.map((slotName) => {
        const [slotGroup, slotIndex] = slotName.split(' ');
        const slot = {slotGroup, slotIndex: Number(slotIndex)};
        draft = setHero({catalog, draft, ...slot, heroId: `hero-${indexSlotGroupsByHeroId(draft).size}`});
        const nextSlot = findNextEntrySlot(draft, slot);

        return nextSlot && `${nextSlot.slotGroup} ${nextSlot.slotIndex}`;
    });
}

const ENEMY_FIRST_ORDER = [
    'enemies 0',
    'allies 0',
    'allies 1',
    'enemies 1',
    'enemies 2',
    'allies 2',
    'allies 3',
    'enemies 3',
    'enemies 4',
    'allies 4',
];

it('advances through the bans', () => {
    expect(listProposedSlots(0, ['bans 0', 'bans 1'])).toEqual(['bans 1', 'bans 2']);
});

it('advances to the allies after the tenth ban', () => {
    const banSlotNames = Array.from({length: 10}, (_, index) => `bans ${index}`);

    expect(listProposedSlots(0, banSlotNames).at(-1)).toBe('allies 0');
});

it('follows 1-2-2-2-2-1 from the team entered first', () => {
    expect(listProposedSlots(4, ENEMY_FIRST_ORDER.slice(0, 8))).toEqual(ENEMY_FIRST_ORDER.slice(1, 9));
});

it('stops when my empty slot is next', () => {
    expect(listProposedSlots(1, ['allies 0', 'enemies 0', 'enemies 1'])).toEqual(['enemies 0', 'enemies 1', null]);
});

it('stops when the picks are complete', () => {
    expect(listProposedSlots(0, ENEMY_FIRST_ORDER).at(-1)).toBeNull();
});

it('does not infer the first team from my hero entered ahead of its turn', () => {
    expect(listProposedSlots(0, ['allies 0', 'bans 0', 'enemies 0']).at(-1)).toBe('allies 1');
});

it('infers the first team from my opening pick after the bans', () => {
    expect(listProposedSlots(0, ['bans 0', 'allies 0', 'enemies 0']).at(-1)).toBe('enemies 1');
});

it('corrects the first team after a pick for the other team', () => {
    expect(listProposedSlots(0, ['allies 0', 'enemies 0', 'enemies 1', 'allies 1']).at(-1)).toBe('allies 2');
});
