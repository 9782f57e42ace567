import {fireEvent, screen} from '@testing-library/react-native';
import {createCatalog} from 'core/content';
import {createPack, createPreparation, HERO_OPTIONS} from 'test/factories';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const KAGURA = createPreparation();
const MIYA = createPreparation({heroId: 'miya', lane: 'gold'});
const SIX_HERO_IDS = ['atlas', 'chou', 'estes', 'fanny', 'franco', 'kagura'];

async function openPreparations(storedState) {
    const {store} = await renderApp(storedState);
    await pressControl('tab', 'Preparation');

    return store;
}

function deleteWithTalkBack(name) {
    const row = screen.getByRole('button', {name});

    return runAndSettle(() => fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}));
}

describe('the card of my heroes', () => {
    it('asks for heroes while there are none', async () => {
        await openPreparations();

        expect(screen.getByText('Star the heroes you play')).toBeOnTheScreen();
    });

    it('names all of six heroes', async () => {
        await openPreparations({poolHeroIds: SIX_HERO_IDS});

        expect(screen.getByRole('button', {name: 'My heroes, 6 heroes'})).toHaveTextContent(/FrancoKagura$/);
    });

    it('counts the heroes after the fifth when there are seven', async () => {
        await openPreparations({poolHeroIds: [...SIX_HERO_IDS, 'miya']});

        expect(screen.getByRole('button', {name: 'My heroes, 7 heroes'})).toHaveTextContent(/Franco\+2$/);
    });
});

describe('a row', () => {
    it('says that it has talents of its own', async () => {
        await openPreparations({preparations: [{...KAGURA, talentIds: ['rupture', 'tenacity', 'killing-spree']}]});

        expect(screen.getByText('Your talents')).toBeOnTheScreen();
    });

    it('is listed without its talents when one is unknown', async () => {
        await openPreparations({preparations: [{...KAGURA, talentIds: ['rupture', 'tenacity', 'removed-talent']}]});

        expect(screen.getByLabelText('Kagura, Mid, Assassin, Purify')).toBeOnTheScreen();
    });
});

describe('a deletion', () => {
    let store;

    beforeEach(async () => {
        store = await openPreparations({preparations: [KAGURA, MIYA]});
        await deleteWithTalkBack(/^Kagura, Mid/);
    });

    it('is confirmed with its entry', () => {
        expect(screen.getByText('Deleted Kagura, Mid')).toBeOnTheScreen();
    });

    it('is counted in the confirmation of the next one', async () => {
        await deleteWithTalkBack(/^Miya, Gold/);

        expect(screen.getByText('Deleted Miya, Gold and 1 more')).toBeOnTheScreen();
    });

    it('of the last entry shows the empty state', async () => {
        await deleteWithTalkBack(/^Miya, Gold/);

        expect(screen.getByText('No preparations yet')).toBeOnTheScreen();
    });

    it('is undone together with the next one', async () => {
        await deleteWithTalkBack(/^Miya, Gold/);

        await pressButtons('Undo');

        expect(screen.getAllByLabelText(/Assassin, Purify$/)).toHaveLength(2);
    });

    it('can be undone after a new pack drops its hero', async () => {
        const heroes = HERO_OPTIONS.filter(({id}) => ['miya', 'chou'].includes(id));

        await runAndSettle(() => store.actions.replaceCatalog(createCatalog(createPack({heroes}))));

        expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
    });
});
