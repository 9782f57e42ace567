import path from 'node:path';
import {openSync as openFont} from 'fontkit';
import {ContentError} from './ContentError';

const FONT_PATH = path.join(__dirname, '../../android/app/src/main/assets/fonts/Barlow-Medium.ttf');
const FONT_SIZE_PX = 13;

/** The text column of an item card on a 360 dp screen. */
const MAX_WIDTH_PX = 256;

/** Throws a ContentError when a reason or a summary would not fit on one line. */
export function checkTextWidths(tables) {
    const font = openFont(FONT_PATH);

    function checkWidth(text, location) {
        const widthPx = Math.ceil((font.layout(text).advanceWidth / font.unitsPerEm) * FONT_SIZE_PX);
        if (widthPx > MAX_WIDTH_PX) {
            throw new ContentError(location, `"${text}" is ${widthPx} px wide; the limit is ${MAX_WIDTH_PX} px`);
        }
    }

    [...tables.itemReasons, ...tables.signatureReasons, ...tables.counterReasons].forEach((row) => {
        checkWidth(row.reasonEnglish, row.location);
        checkWidth(row.reasonIndonesian, row.location);
    });
    [...tables.emblems, ...tables.talents, ...tables.spells].forEach((row) => {
        checkWidth(row.summaryEnglish, row.location);
        checkWidth(row.summaryIndonesian, row.location);
    });
}
