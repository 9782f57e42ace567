import {deriveDurations} from '../deriveDurations';
import {createSource} from './sourceFixture';

const OLD_ROW = {heroId: 'archer', winRate10: 44.5};

function deriveRows(mutateRanges, durations) {
    const source = createSource();
    mutateRanges(source.evolution.duration.archer.all);

    return deriveDurations(source, {heroes: [{id: 'archer'}], durations}).rows;
}

it('keeps the old row when a range is absent', () => {
    expect(deriveRows((ranges) => ranges.shift(), [OLD_ROW])).toEqual([OLD_ROW]);
});

it('keeps the old row when a win rate is null', () => {
    expect(deriveRows((ranges) => (ranges[2].winRate = null), [OLD_ROW])).toEqual([OLD_ROW]);
});

it('gives no row to a hero with neither a measured nor an old one', () => {
    expect(deriveRows((ranges) => ranges.splice(0), [])).toEqual([]);
});
