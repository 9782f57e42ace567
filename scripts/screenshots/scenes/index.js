import {getTranslator} from '../../../src/app/i18n/translator';
import {listAboutScenes} from './about';
import {listBuildScenes} from './build';
import {listDraftScenes} from './draft';
import {listHeroesScenes} from './heroes';
import {listMatchScenes} from './match';
import {listOverlayScenes} from './overlay';
import {listPanelScenes} from './panel';
import {listPreparationScenes} from './preparation';
import {listRecoveryScenes} from './recovery';

/**
 * @typedef {object} Scene
 * @property {Record<string, unknown>} [state] The stored values, by key.
 * @property {Record<string, string>} [controls] The preview controls to set, by label.
 * @property {(string | RegExp | ((page: import('@playwright/test').Page) => Promise<void>))[]} [taps] The English
 *     names of the controls to tap. A function is any other step.
 * @property {string} [query] Typed into the search field after the taps.
 */

/**
 * Every screen and state, for the screenshots and the layout check. A name that starts with "panel" opens the panel.
 *
 * @type {Record<string, Scene>}
 */
export const SCENES = Object.assign(
    {},
    ...[
        listAboutScenes,
        listBuildScenes,
        listDraftScenes,
        listHeroesScenes,
        listMatchScenes,
        listOverlayScenes,
        listPanelScenes,
        listPreparationScenes,
        listRecoveryScenes,
    ].map((listScenes) => listScenes(getTranslator('en'))),
);
