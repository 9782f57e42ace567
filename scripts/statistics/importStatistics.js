import {compilePackJson} from '../content/compilePackJson';
import {ContentError} from '../content/ContentError';
import {runCommand} from '../content/runCommand';
import {importCheckout} from './importCheckout';

function importStatistics(checkoutDirectory, contentDirectory = 'content') {
    if (!checkoutDirectory) {
        throw new ContentError('usage', 'npm run import:statistics -- <checkout> [tables-directory]');
    }

    const today = new Date().toISOString().slice(0, 10);
    console.log(importCheckout({checkoutDirectory, contentDirectory, today, checkTables: compilePackJson}));
}

runCommand(importStatistics);
