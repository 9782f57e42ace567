// Usage: npm run generate:pack -- [contentDirectory] [outputPath]
import fs from 'node:fs';
import {compilePackJson} from './compilePackJson';
import {readContentTables} from './readContentTables';
import {runCommand} from './runCommand';

function generatePack(contentDirectory = 'content', outputPath = 'src/core/data/contentPack.json') {
    fs.writeFileSync(outputPath, compilePackJson(readContentTables(contentDirectory)));
}

runCommand(generatePack);
