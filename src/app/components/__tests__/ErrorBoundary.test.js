import {render, screen} from '@testing-library/react-native';
import {AppProviders} from 'app/AppProviders';
import {Text} from 'app/components';
import {useCatalog} from 'app/store';
import {createPack} from 'test/factories';
import {runAndSettle} from 'test/renderApp';
import {createTestServices, startStore} from 'test/startStore';

function PackVersion({failingVersions}) {
    const {version} = useCatalog().pack;
    if (failingVersions.includes(version)) {
        throw new Error(`render pack version ${version}`);
    }

    return <Text>{`Pack ${version}`}</Text>;
}

/** Renders with the bundled version 1 and the cached version 2. */
async function renderWithFailures(failingVersions) {
    const services = createTestServices({storedValues: {contentPack: createPack({version: 2})}});
    render(
        <AppProviders store={await startStore(services)}>
            <PackVersion failingVersions={failingVersions} />
        </AppProviders>,
    );

    return services;
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

it('renders the bundled pack when the cached one fails', async () => {
    await renderWithFailures([2]);

    expect(screen.getByText('Pack 1')).toBeOnTheScreen();
});

it('shows the recovery view when the bundled pack fails too', async () => {
    await renderWithFailures([1, 2]);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('leaves the recovery view when a working pack is downloaded', async () => {
    const services = await renderWithFailures([1, 2]);
    services.contentClient.fetchPack = async () => JSON.stringify(createPack({version: 3}));

    await runAndSettle(services.appLifecycle.enterForeground);

    expect(screen.getByText('Pack 3')).toBeOnTheScreen();
});
