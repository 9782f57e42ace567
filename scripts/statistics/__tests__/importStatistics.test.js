import {spawnSync} from 'node:child_process';
import {createImportFixture} from './importFixture';
import {writeCheckout} from './sourceFixture';

function runCommand(...commandArguments) {
    const scriptPath = require.resolve('../importStatistics');

    return spawnSync(process.execPath, ['-r', '@babel/register', scriptPath, ...commandArguments], {encoding: 'utf8'});
}

let fixture;

beforeEach(() => {
    fixture = createImportFixture();
    // The command reads the real clock, so these dates lie in the past.
    fixture.editTable('pack.csv', '2026-12-30', '2020-01-01');
    Object.values(fixture.source.evolution.trends)
        .flatMap(Object.values)
        .forEach((trend) => (trend.start = '2020-01-01'));
    writeCheckout(fixture.checkoutDirectory, fixture.source);
});

afterEach(() => fixture.removeDirectories());

it('prints the report for the given tables directory', () => {
    const {stdout} = runCommand(fixture.checkoutDirectory, fixture.contentDirectory);

    expect(stdout).toContain('Imported version 8: patch 1.1.0, rates from 2020-01-04 to 2020-01-10.');
});

it("runs the generator's check of text widths", () => {
    fixture.editTable('talents.csv', 'Attack speed', 'Attack speed '.repeat(5));

    const {stderr} = runCommand(fixture.checkoutDirectory, fixture.contentDirectory);

    expect(stderr).toMatch(/the generator would refuse the result: .*talents\.csv, row 2: .* px wide/);
});

it('fails with its usage when no checkout is given', () => {
    expect(runCommand()).toMatchObject({
        status: 1,
        stderr: 'usage: npm run import:statistics -- <checkout> [tables-directory]\n',
    });
});
