import fc from 'fast-check';
import {LANES} from 'core/content';
import {listHeroIds, SLOT_GROUPS, TEAM_SLOT_INDEXES} from 'core/draft';
import {HERO_OPTIONS} from 'test/factories';
import {createTestServices, flushPromises, startStore} from 'test/startStore';

describe('random sequences of draft actions, undos and restarts', () => {
    const ACTION_WEIGHTS = {
        setHero: 8,
        addPick: 4,
        setLane: 4,
        clearSlot: 2,
        addBan: 1,
        applyLaneFix: 2,
        moveMarker: 2,
        resetDraft: 1,
        undoDraftChange: 2,
        restart: 2,
    };
    const actionArbitrary = fc.record({
        name: fc.oneof(
            ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({arbitrary: fc.constant(name), weight})),
        ),
        heroId: fc.constantFrom(...HERO_OPTIONS.map(({id}) => id)),
        slotGroup: fc.constantFrom(...SLOT_GROUPS),
        slotIndex: fc.constantFrom(...TEAM_SLOT_INDEXES),
        lane: fc.constantFrom(...LANES, null),
    });

    function assertAfterEachAction(assertStep) {
        async function runActions(actions) {
            const services = createTestServices();
            let store = await startStore(services);
            for (const action of actions) {
                const previousDraft = store.getState().draft;
                if (action.name === 'restart') {
                    await flushPromises();
                    store = await startStore(services);
                } else {
                    store.actions[action.name](action);
                }
                assertStep({action, previousDraft, draft: store.getState().draft});
            }
        }

        return fc.assert(fc.asyncProperty(fc.array(actionArbitrary, {minLength: 30, maxLength: 40}), runActions), {
            seed: 1,
            numRuns: 100,
        });
    }

    it('never hold a hero twice', () =>
        assertAfterEachAction(({draft}) => {
            const heroIds = SLOT_GROUPS.flatMap((slotGroup) => listHeroIds(draft, slotGroup));

            expect(new Set(heroIds).size).toBe(heroIds.length);
        }));

    it('never move a manual lane that the action does not target', () =>
        assertAfterEachAction(({action, previousDraft, draft}) => {
            const targetsSlot =
                action.name === 'setLane' || (action.name === 'clearSlot' && action.slotGroup === 'allies');
            const isTargeted = (index) =>
                ['moveMarker', 'resetDraft', 'undoDraftChange'].includes(action.name) ||
                (targetsSlot && action.slotIndex === index);
            const listManualLanes = ({allyLanes}) =>
                allyLanes.filter((_, index) => previousDraft.laneManual[index] && !isTargeted(index));

            expect(listManualLanes(draft)).toEqual(listManualLanes(previousDraft));
        }));

    it('leave no ally without a lane', () =>
        assertAfterEachAction(({draft}) => {
            expect(draft.allyLanes.filter((_, index) => draft.allies[index] !== null)).not.toContain(null);
        }));

    it('leave no automatic lane on an empty slot', () =>
        assertAfterEachAction(({draft}) => {
            const isEmptyAutomaticSlot = (index) => draft.allies[index] === null && !draft.laneManual[index];

            expect(draft.allyLanes.filter((lane, index) => lane !== null && isEmptyAutomaticSlot(index))).toEqual([]);
        }));
});
