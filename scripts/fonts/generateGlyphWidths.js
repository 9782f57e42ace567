// Writes the advance widths of the bundled fonts in ems, so that the app can choose a text that fits before layout.
import fs from 'node:fs';
import path from 'node:path';
import {openSync as openFont} from 'fontkit';
import {typography} from 'app/theme/typography';

const FONT_DIRECTORY = path.join(__dirname, '../../android/app/src/main/assets/fonts');
const OUTPUT_PATH = path.join(__dirname, '../../src/app/theme/generated/glyphWidths.json');

const PRINTABLE_ASCII = Array.from({length: 95}, (_, index) => String.fromCharCode(32 + index));
const CHARACTERS = [...PRINTABLE_ASCII, ...'·’“”…−–×›'];

function readGlyphWidths(fontFamily) {
    const font = openFont(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`));

    return Object.fromEntries(
        CHARACTERS.map((character) => [character, font.layout(character).advanceWidth / font.unitsPerEm]),
    );
}

const glyphWidthsByFontFamily = Object.fromEntries(
    Object.values(typography).map(({fontFamily}) => [fontFamily, readGlyphWidths(fontFamily)]),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(glyphWidthsByFontFamily)}\n`);
