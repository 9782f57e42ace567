import {execFileSync, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import {test as baseTest, expect} from '@playwright/test';
import pg from 'pg';
import {SERVER_ADDRESS} from './addresses';

async function executeSql(statement) {
    const client = new pg.Client(process.env.DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

async function getPackStatus() {
    const response = await fetch(`http://${SERVER_ADDRESS}/content/pack`, {method: 'HEAD'}).catch(() => null);

    return response?.status;
}

/** Adds the fixture `contentServer`: the real server binary on a temporary database. */
export const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    contentServer: async ({}, runTest, testInfo) => {
        if (!process.env.DATABASE_URL) {
            throw new Error('DATABASE_URL is not set; the content test needs a PostgreSQL role with CREATEDB');
        }
        const databaseName = `lanecall_e2e_${randomUUID().replaceAll('-', '')}`;
        const databaseUrl = Object.assign(new URL(process.env.DATABASE_URL), {pathname: databaseName});
        const env = {...process.env, DATABASE_URL: databaseUrl.href, LISTEN_ADDRESS: SERVER_ADDRESS};
        const binaryPath = testInfo.outputPath('lanecall-server');
        const packPath = testInfo.outputPath('pack.json');
        let serverProcess = null;

        async function servePack(pack) {
            fs.writeFileSync(packPath, JSON.stringify(pack));
            execFileSync(binaryPath, ['migrate'], {env});
            execFileSync(binaryPath, ['publish', packPath], {env});
            serverProcess = spawn(binaryPath, ['serve'], {env, stdio: 'ignore'});
            await expect.poll(getPackStatus).toBe(200);
        }

        async function stopServer() {
            if (serverProcess?.kill()) {
                await once(serverProcess, 'exit');
            }
        }

        execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/lanecall-server']);
        await executeSql(`CREATE DATABASE ${databaseName}`);
        await runTest({servePack, stopServer});
        await stopServer();
        await executeSql(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
});
