import {listLaneStatuses, listOfferedLanes} from 'core/draft';
import {createDraft} from 'test/factories';

describe('listOfferedLanes', () => {
    const THREE_ALLIES = {allies: ['ling', 'kagura', 'terizla'], allyLanes: ['jungle', 'mid', 'exp']};

    it('offers the last two open lanes', () => {
        expect(listOfferedLanes(createDraft(THREE_ALLIES), null)).toEqual(['gold', 'roam']);
    });

    it('offers nothing with three lanes open', () => {
        expect(listOfferedLanes(createDraft({allies: ['ling', 'kagura'], allyLanes: ['jungle', 'mid']}), null)).toEqual(
            [],
        );
    });

    it('offers nothing under a filter', () => {
        expect(listOfferedLanes(createDraft(THREE_ALLIES), 'gold')).toEqual([]);
    });

    it('offers nothing to a full team', () => {
        const draft = createDraft({
            allies: ['ling', 'kagura', 'terizla', 'miya', 'layla'],
            allyLanes: ['jungle', 'mid', 'exp', 'gold', 'gold'],
        });

        expect(listOfferedLanes(draft, null)).toEqual([]);
    });
});

describe('listLaneStatuses', () => {
    function getGoldStatus(draftOptions) {
        return listLaneStatuses(createDraft(draftOptions))[0];
    }

    it('names the ally that has taken a lane', () => {
        expect(getGoldStatus({allies: [null, 'miya'], allyLanes: ['gold', 'gold'], laneManual: [true]})).toEqual({
            lane: 'gold',
            status: 'taken',
            heroId: 'miya',
        });
    });

    it('marks the lane of my empty slot as mine', () => {
        expect(getGoldStatus({allyLanes: ['gold'], laneManual: [true]}).status).toBe('mine');
    });

    it('marks the lane of an empty teammate slot as open', () => {
        expect(getGoldStatus({allyLanes: ['gold'], laneManual: [true], myIndex: 1}).status).toBe('open');
    });
});
