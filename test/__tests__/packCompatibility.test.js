import fs from 'node:fs';
import Ajv from 'ajv/dist/2020';
import {parse as parseYaml} from 'yaml';
import {composeBuild, CORE_ITEM_COUNT} from 'core/build';
import {createCatalog, parsePack} from 'core/content';
import generatedPack from 'core/data/contentPack.json';

function readFile(relativePath) {
    return fs.readFileSync(require.resolve(relativePath), 'utf8');
}

const releasedComponents = parseYaml(readFile('../fixtures/openapi-1.0.0.yaml')).components;
const currentComponents = parseYaml(readFile('../../server/api/openapi.yaml')).components;

describe('app 1.0.0 with a later pack', () => {
    it('accepts the generated pack by its own schema', () => {
        const ajv = new Ajv({keywords: ['components']});

        ajv.validate({components: releasedComponents, $ref: '#/components/schemas/ContentPack'}, generatedPack);

        expect(ajv.errors).toBeNull();
    });

    it.each(['Role', 'Lane', 'RankBand', 'Tier', 'DamageType', 'ItemCategory'])('knows every value of %s', (name) => {
        expect(currentComponents.schemas[name].enum).toEqual(releasedComponents.schemas[name].enum);
    });

    it('finds no item to replace for an advisory rule', () => {
        const {itemsById} = createCatalog(generatedPack);
        const replaceableCategories = generatedPack.baseBuilds
            .flatMap((build) => build.items.slice(CORE_ITEM_COUNT))
            .map(({itemId}) => itemsById.get(itemId).category);

        const replacingRules = generatedPack.counterRules.filter(
            (rule) => rule.isAdvisory && replaceableCategories.includes(rule.replacesCategory),
        );

        expect(replacingRules).toEqual([]);
    });
});

describe('this app with the pack of release 1.0.0', () => {
    const openVersion1Pack = () => createCatalog(parsePack(readFile('../fixtures/pack-1.0.0.json')));

    it('opens every hero', () => {
        expect(openVersion1Pack().heroes).toHaveLength(134);
    });

    it('composes a build without talents', () => {
        const build = composeBuild({catalog: openVersion1Pack(), heroId: 'miya', lane: 'gold', enemyIds: ['estes']});

        expect(build).toMatchObject({emblemId: 'marksman', talentIds: [], secondSpellId: null});
    });
});
