import about from './about.json';
import build from './build.json';
import common from './common.json';
import draft from './draft.json';
import heroes from './heroes.json';
import match from './match.json';
import overlay from './overlay.json';
import panel from './panel.json';
import preparation from './preparation.json';

export const indonesianTexts = {
    ...about,
    ...build,
    ...common,
    ...draft,
    ...heroes,
    ...match,
    ...overlay,
    ...panel,
    ...preparation,
};
