import {createImportFixture} from './importFixture';
import {createCombination} from './sourceFixture';

let fixture;

beforeEach(() => {
    fixture = createImportFixture();
});

afterEach(() => fixture.removeDirectories());

function setArcherCombination(overrides) {
    fixture.source.statistics.builds.archer.Gold.all = [createCombination(overrides)];
}

it('summarizes the import', () => {
    expect(fixture.runImport()).toContain('Imported version 8: patch 1.1.0, rates from 2027-01-04 to 2027-01-10.');
});

it('has one line when nothing changed', () => {
    fixture.runImport();

    expect(fixture.runImport()).toBe(
        'Nothing changed. The tables already hold version 8: patch 1.1.0, rates from 2027-01-04 to 2027-01-10.',
    );
});

it('lists tier moves by hero', () => {
    expect(fixture.runImport()).toContain('Tier moves:\n  archer: low A → C, mid A → C, high A → C, top A → C\n');
});

it('lists only the changed fields of a loadout', () => {
    setArcherCombination({emblem: 'Tank'});

    expect(fixture.runImport()).toContain(
        'Changed loadouts:\n  archer/gold: emblem common → tank, second spell purify → none\n',
    );
});

it('lists a measured core item that the build lacks', () => {
    setArcherCombination({items: ['Bow', 'Dagger']});

    expect(fixture.runImport()).toContain(
        'Items of the most played core that builds.csv lacks:\n  archer/gold: dagger\n',
    );
});

it('does not list an item of a less played core', () => {
    fixture.source.statistics.builds.archer.Gold.all[1].items = ['Dagger'];

    expect(fixture.runImport()).not.toContain('dagger');
});

it('does not list a component of a measured core', () => {
    setArcherCombination({items: ['Bow', 'Steel']});

    expect(fixture.runImport()).not.toContain('steel');
});

it('lists a lane that the source dropped', () => {
    fixture.source.heroes[0].lanes = [];
    delete fixture.source.statistics.builds.archer;

    expect(fixture.runImport()).toContain('Lanes that the source no longer lists:\n  archer: gold\n');
});

it('lists the cells that kept their old value', () => {
    delete fixture.source.statistics.builds.archer.Gold.all;
    delete fixture.source.evolution.duration.archer;

    expect(fixture.runImport()).toContain(
        'so any old value is kept:\n  measured/durations.csv: archer\n  measured/loadouts.csv: archer/gold\n',
    );
});

it('names the tables that the source left unchanged', () => {
    expect(fixture.runImport()).toContain('Unchanged: measured/synergies.csv.');
});

it('warns when the rates start before the patch', () => {
    fixture.source.patches.list[0].date = '2027-01-05';

    expect(fixture.runImport()).toContain('The patch is from 2027-01-05, so the rates include matches from before it.');
});

it('does not warn when the rates start on the day of the patch', () => {
    fixture.source.patches.list[0].date = '2027-01-04';

    expect(fixture.runImport()).not.toContain('matches from before');
});
