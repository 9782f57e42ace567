import {render, screen} from '@testing-library/react-native';
import {AppProviders} from 'app/AppProviders';
import {DurationChart, HeroDurations} from 'app/components/match';
import {createTestServices, startStore} from 'test/startStore';

async function renderWithStore(element) {
    const store = await startStore(createTestServices());
    render(<AppProviders store={store}>{element}</AppProviders>);
}

function renderChart(winRates, props) {
    const series = [{slotGroup: 'allies', label: 'Miya', winRates}];

    return renderWithStore(
        <DurationChart startMinutes={[10, 12]} series={series} height={48} barWidth={28} {...props} />,
    );
}

it.each([
    ['raises a bar above 50%', 0, 32, 16],
    ['hangs a bar under 50%', 1, 16, 0],
])('%s from the baseline', async (_, barIndex, height, marginBottom) => {
    await renderChart([58, 46]);

    expect(screen.getAllByTestId('duration-bar')[barIndex]).toHaveStyle({height, marginBottom});
});

it.each([
    ['a bucket with its range', 0, '58.0%10–12'],
    ['the last bucket as open-ended', 1, '46.0%12+'],
])('labels %s', async (_, bucketIndex, expectedText) => {
    await renderChart([58, 46]);

    expect(screen.getAllByRole('img')[bucketIndex]).toHaveTextContent(expectedText);
});

it('omits the percent sign from the figures of two series', async () => {
    const series = [
        {slotGroup: 'allies', label: 'Us', winRates: [58, 46]},
        {slotGroup: 'enemies', label: 'Enemy', winRates: [51, 52]},
    ];

    await renderWithStore(<DurationChart startMinutes={[10, 12]} series={series} height={56} barWidth={19} />);

    expect(screen.getByText('58.0')).toBeOnTheScreen();
});

it.each([
    ['top', [58, 46], '58%'],
    ['bottom', [52, 41], '41%'],
])('names the %s of a compact scale when that end is farther', async (_, winRates, expectedLabel) => {
    await renderChart(winRates, {isCompact: true});

    expect(screen.getByText(expectedLabel, {includeHiddenElements: true})).toBeOnTheScreen();
});

describe('for one hero', () => {
    function renderHero(betterLength) {
        return renderWithStore(
            <HeroDurations heroId="miya" durations={{startMinutes: [10], winRates: [50], betterLength}} />,
        );
    }

    it.each([
        ['short', 'Miya wins short matches more often than long ones.'],
        ['long', 'Miya wins long matches more often than short ones.'],
    ])('words an advantage in %s matches', async (betterLength, expectedSentence) => {
        await renderHero(betterLength);

        expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
    });

    it('has no sentence without an advantage', async () => {
        await renderHero(null);

        expect(screen.queryByText(/match/)).toBeNull();
    });
});
