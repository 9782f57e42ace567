import {createEmptyDraft, findEmptySlot, getMyHeroId, getSlotHeroId, isMySlot, resetDraft} from 'core/draft';
import {listTileHeroes} from 'core/entry';
import {createPickerSimulator} from './createPickerSimulator';

/** The number of picks in each turn. It repeats the game's rule, so that core's own order is under test. */
const PICK_COUNT_BY_TURN = [1, 2, 2, 2, 2, 1];

/**
 * @typedef {object} Lobby
 * @property {number} myIndex
 * @property {import('core/content').Lane} myLane
 * @property {import('core/draft').TeamGroup} firstPickGroup
 * @property {string[]} bans
 * @property {string[]} allies
 * @property {string[]} enemies
 * @property {boolean} [isFirstPickStatedLate] The player leaves the first pick unknown until the picker asks.
 * @property {boolean} [doesPartnerPickFirst] In the player's paired turn, the teammate picks before the player.
 * @property {'beforeBans' | 'afterBans' | 'onTurn'} [myEntryTime] When the player enters their own hero.
 */

function listLobbyTurns(lobby) {
    const teamGroups = lobby.firstPickGroup === 'allies' ? ['allies', 'enemies'] : ['enemies', 'allies'];
    const queues = teamGroups.map((slotGroup) =>
        lobby[slotGroup].map((heroId, slotIndex) => ({slot: {slotGroup, slotIndex}, heroId})),
    );

    return PICK_COUNT_BY_TURN.map((pickCount, turnIndex) => queues[turnIndex % 2].splice(0, pickCount));
}

/**
 * Enters a lobby after a Reset, as a player who trusts the picker: they tap a slot only while the suggestions show.
 *
 * @param {{catalog: import('core/content').Catalog, rankBand: string, lobby: Lobby}} options
 * @returns The final `draft`, whether the suggestions showed throughout the player's turn, and `taps`, which names
 *     the kind of control of each tap.
 */
export function playLobby({catalog, rankBand, lobby}) {
    const {myIndex, myLane} = lobby;
    const firstPickGroup = lobby.isFirstPickStatedLate ? null : lobby.firstPickGroup;
    const draft = resetDraft({draft: createEmptyDraft(), myIndex, myLane, firstPickGroup});
    const picker = createPickerSimulator({catalog, draft});
    const turns = listLobbyTurns(lobby);
    const myPick = turns.flat().find(({slot}) => isMySlot(draft, slot));
    const isPending = ({slot}) => getSlotHeroId(picker.draft, slot) === null;
    const taps = [];
    let didSuggestOnMyTurn = true;

    function answerQuestion() {
        if (picker.asksFirstPick) {
            taps.push('answer');
            picker.stateFirstPick(lobby.firstPickGroup);
        }
    }

    function enterHero({slot, heroId}) {
        if (picker.slot === null) {
            taps.push('slot');
            picker.openSlot(slot);
        }
        const tileHeroes = listTileHeroes({catalog, rankBand, draft: picker.draft, slot: picker.slot});
        taps.push(...(tileHeroes.some((hero) => hero.id === heroId) ? ['tile'] : ['key', 'tile']));
        picker.enterHero(heroId);
        answerQuestion();
    }

    function enterMyHeroEarly(entryTime) {
        if (lobby.myEntryTime === entryTime) {
            taps.push(...(picker.slot === null ? [] : ['back']));
            picker.openSlot(null);
            enterHero(myPick);
        }
    }

    function enterBans() {
        lobby.bans.forEach((heroId) => enterHero({slot: findEmptySlot(picker.draft, 'bans'), heroId}));
        if (picker.slot?.slotGroup === 'bans') {
            taps.push('team');
            picker.selectGroup(turns.flat().find(isPending).slot.slotGroup);
            answerQuestion();
        }
    }

    function enterMyTurn(turn) {
        const partnerPicks = turn.filter((pick) => pick !== myPick);
        const picks = lobby.doesPartnerPickFirst ? [...partnerPicks, myPick] : [myPick, ...partnerPicks];
        picks.filter(isPending).forEach((pick) => {
            if (getMyHeroId(picker.draft) === null && picker.slot !== null) {
                didSuggestOnMyTurn = false;
            }
            enterHero(pick);
        });
    }

    enterMyHeroEarly('beforeBans');
    enterBans();
    enterMyHeroEarly('afterBans');
    turns.forEach((turn) => (turn.includes(myPick) ? enterMyTurn(turn) : turn.forEach(enterHero)));

    return {draft: picker.draft, didSuggestOnMyTurn, taps};
}
