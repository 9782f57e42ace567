import {renderPrivacyPage} from '../renderPrivacyPage';

it.each([
    ['English', 'We keep no log of requests or addresses.'],
    ['Indonesian', 'Kami tidak menyimpan log permintaan atau alamat.'],
])("states the server's logging in %s", (_, expectedText) => {
    expect(renderPrivacyPage()).toContain(expectedText);
});

it('names the app in its title', () => {
    expect(renderPrivacyPage()).toContain('<title>Lanecall: Privacy policy</title>');
});

it('refers to no other file or host', () => {
    expect(renderPrivacyPage()).not.toMatch(/src=|url\(|href="[^#]/);
});
