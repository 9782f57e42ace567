import fs from 'node:fs/promises';
import path from 'node:path';
import Ajv from 'ajv/dist/2020';
import generateStandaloneCode from 'ajv/dist/standalone';
import generateTypeNodes, {astToString} from 'openapi-typescript';
import {parse as parseYaml} from 'yaml';

const OPENAPI_PATH = 'server/api/openapi.yaml';
const STORED_VALUES_PATH = 'src/core/storedValues/storedValues.schema.yaml';

async function writeGeneratedFile({outputPath, sourcePath, code}) {
    await fs.mkdir(path.dirname(outputPath), {recursive: true});
    await fs.writeFile(outputPath, `// Generated from ${sourcePath} by \`npm run generate\`. Do not edit.\n${code}\n`);
}

/** `pointersByExportName` maps each exported validator to the JSON pointer of its schema in `schemaDocument`. */
function compileValidators(schemaDocument, pointersByExportName) {
    const ajv = new Ajv({code: {source: true, esm: true, lines: true}, keywords: ['components']});
    ajv.addSchema(schemaDocument, 'document');
    const references = Object.entries(pointersByExportName).map(([name, pointer]) => [name, `document#${pointer}`]);

    return generateStandaloneCode(ajv, Object.fromEntries(references));
}

async function generateApiCode() {
    const openApiText = await fs.readFile(OPENAPI_PATH, 'utf8');
    const {components} = parseYaml(openApiText);

    await writeGeneratedFile({
        outputPath: 'src/core/content/generated/apiTypes.d.ts',
        sourcePath: OPENAPI_PATH,
        code: astToString(await generateTypeNodes(openApiText, {rootTypes: true, rootTypesNoSchemaPrefix: true})),
    });
    await writeGeneratedFile({
        outputPath: 'src/core/content/generated/packValidator.js',
        sourcePath: OPENAPI_PATH,
        code: compileValidators({components}, {validateContentPack: '/components/schemas/ContentPack'}),
    });
}

async function generateStoredValueValidators() {
    const schemaDocument = parseYaml(await fs.readFile(STORED_VALUES_PATH, 'utf8'));
    const pointers = Object.keys(schemaDocument.$defs).map((name) => [`validate${name}`, `/$defs/${name}`]);

    await writeGeneratedFile({
        outputPath: 'src/core/storedValues/generated/validators.js',
        sourcePath: STORED_VALUES_PATH,
        code: compileValidators(schemaDocument, Object.fromEntries(pointers)),
    });
}

generateApiCode().then(generateStoredValueValidators);
