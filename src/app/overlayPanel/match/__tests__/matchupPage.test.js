import {screen, within} from '@testing-library/react-native';
import {colors} from 'app/theme';
import {createVersion1Pack} from 'test/factories';
import {createPackWithOptions, DURATION_SENTENCE_CASES, MATCH_DRAFT} from 'test/matchFixture';
import {pressButtons, pressControl} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

function getOpponentText(text) {
    return within(screen.getByRole('summary')).getByText(text);
}

describe.each(['landscape', 'portrait'])('in a %s panel', (sizeName) => {
    async function openMatchup(options) {
        const result = await renderSizedPanel(sizeName, {draft: MATCH_DRAFT, ...options});
        await pressControl('tab', 'Matchup');

        return result;
    }

    it.each([
        ['as likely', 'Likely lane opponent'],
        ['by name', 'Estes'],
        ['with no figure', 'No figure'],
        ['with its damage type', 'Magic'],
        ['with my item against it', 'Sea Halberd'],
    ])('shows an unlisted lane opponent %s', async (_, expectedText) => {
        await openMatchup();

        expect(getOpponentText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        [0, 'Weak toValir−2.1'],
        [1, 'CountersFanny+3.4'],
        [2, 'CountersLayla+1.5'],
        [3, 'No figureFranco'],
    ])('lists the other enemies by relation, row %i', async (rowIndex, expectedText) => {
        await openMatchup();

        const rows = screen.getAllByRole('button', {name: /^(Weak to|Counters|No figure)$/});

        expect(rows[rowIndex]).toHaveTextContent(expectedText);
    });

    it.each([
        ['+3.4', 'positive'],
        ['−2.1', 'enemy'],
    ])('draws %s in the colour "%s"', async (figure, colorToken) => {
        await openMatchup();

        expect(screen.getByText(figure)).toHaveStyle({color: colors[colorToken]});
    });

    it('labels the figures as points', async () => {
        await openMatchup();

        expect(screen.getByText('Points')).toBeOnTheScreen();
    });

    describe('after a tap on another enemy', () => {
        let services;

        beforeEach(async () => {
            ({services} = await openMatchup());
            await pressButtons('Valir');
        });

        it('shows the points of the new opponent', () => {
            expect(getOpponentText('−2.1')).toBeOnTheScreen();
        });

        it('shows its damage type when no item counters it', () => {
            expect(getOpponentText('Magic damage')).toBeOnTheScreen();
        });

        it('drops "Likely"', () => {
            expect(getOpponentText('Lane opponent')).toBeOnTheScreen();
        });

        it('keeps the opponent over a restart', async () => {
            screen.unmount();

            await openMatchup({services});

            expect(getOpponentText('Valir')).toBeOnTheScreen();
        });
    });

    it.each(DURATION_SENTENCE_CASES)('says "%s"', async (expectedSentence, winRatesByDuration) => {
        await openMatchup({pack: createPackWithOptions({khufra: {winRatesByDuration}})});

        expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
    });

    it('has no sentence for equal teams', async () => {
        await openMatchup();

        expect(screen.queryByText(/wins more/)).toBeNull();
    });

    it('charts both teams', async () => {
        await openMatchup({pack: createPackWithOptions({khufra: {winRatesByDuration: [60, 50, 50, 50, 50, 50]}})});

        expect(screen.getByRole('img', {name: '10–12 minutes: Us 52.0%, Enemy 50.0%'})).toBeOnTheScreen();
    });

    it.each(['Physical 60%', 'Magic 40%', 'Heavy healing'])(
        'describes the enemy team with "%s"',
        async (expectedText) => {
            await openMatchup();

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
        },
    );

    describe('on a 1.0.0 pack', () => {
        beforeEach(() => openMatchup({pack: createVersion1Pack()}));

        it('gives a relation without a figure', () => {
            expect(screen.getByRole('button', {name: 'Valir'})).toHaveTextContent('Weak toValir');
        });

        it.each(['Points', 'Match length'])('omits "%s"', (text) => {
            expect(screen.queryByText(text)).toBeNull();
        });
    });
});
