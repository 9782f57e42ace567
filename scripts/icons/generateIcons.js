import {hash} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {drawIcon, getHeroMidColor, ICON_KINDS} from './drawIcon';
import {getGlyphBody, readIconTables} from './readIconTables';

const OUTPUT_DIRECTORY = 'src/app/assets/generated';
const MAX_TOTAL_BYTES = 1500000;
const ARTWORK_NAMES = ['logo', 'glow'];
const FALLBACK_ICON = {id: 'fallback', glyph: getGlyphBody('help'), colorFrom: '#9FB0C9', colorTo: '#2A3550'};

async function renderIcon(icon) {
    const svg = drawIcon(icon);
    const data = await sharp(Buffer.from(svg)).webp({quality: 76, effort: 5, smartSubsample: true}).toBuffer();

    return {...icon, svg, data, fileName: `${icon.kind}_${icon.id}.webp`};
}

async function renderArtwork(name) {
    const svg = await fs.readFile(path.join(__dirname, 'artwork', `${name}.svg`));

    return {svg, data: await sharp(svg).png().toBuffer(), fileName: `${name}.png`};
}

function formatIndex(icons, sourceChecksum) {
    const filterByKind = (kind) => icons.filter((icon) => icon.kind === kind);

    return [
        '// Generated from content/icons by `npm run generate`. Do not edit.',
        `// Source checksum: ${sourceChecksum}`,
        ...ARTWORK_NAMES.map((name) => `export const ${name}Image = require('./${name}.png');`),
        'export const iconImagesByKind = {',
        ...ICON_KINDS.flatMap((kind) => [
            `    ${kind}: new Map([`,
            ...filterByKind(kind).map(({id, fileName}) => `        ['${id}', require('./${fileName}')],`),
            '    ]),',
        ]),
        '};',
        'export const heroColorsByIconKey = new Map([',
        ...filterByKind('hero').map((icon) => `    ['${icon.id}', '${getHeroMidColor(icon)}'],`),
        ']);\n',
    ].join('\n');
}

async function generateIcons() {
    const fallbackIcons = ICON_KINDS.map((kind) => ({kind, ...FALLBACK_ICON}));
    const icons = await Promise.all([...readIconTables(), ...fallbackIcons].map(renderIcon));
    const images = [...icons, ...(await Promise.all(ARTWORK_NAMES.map(renderArtwork)))];

    const totalBytes = images.reduce((sum, image) => sum + image.data.length, 0);
    if (totalBytes > MAX_TOTAL_BYTES) {
        throw new Error(`generate icons: ${totalBytes} bytes exceed the limit of ${MAX_TOTAL_BYTES}`);
    }

    // Encoded bytes can differ between processors, so CI detects stale images by this checksum of their sources.
    const sourceChecksum = hash('sha256', images.map((image) => image.svg).join(''));
    await fs.rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
    await fs.mkdir(OUTPUT_DIRECTORY, {recursive: true});
    await Promise.all(images.map(({fileName, data}) => fs.writeFile(path.join(OUTPUT_DIRECTORY, fileName), data)));
    await fs.writeFile(path.join(OUTPUT_DIRECTORY, 'index.js'), formatIndex(icons, sourceChecksum));
}

generateIcons().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
