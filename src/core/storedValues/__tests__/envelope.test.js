import {decodeEnvelope, encodeEnvelope} from '../envelope';

const FORMAT = {
    version: 3,
    isValid: (value) => Number.isFinite(value.durationMs),
    migrations: {
        1: ({minutes}) => ({seconds: minutes * 60}),
        2: ({seconds}) => ({durationMs: seconds * 1000}),
    },
    defaultValue: {durationMs: 0, isEnabled: true},
};

it("encodes a value with its format's version", () => {
    expect(encodeEnvelope(FORMAT, {durationMs: 5})).toBe('{"formatVersion":3,"value":{"durationMs":5}}');
});

it('decodes a value of the current version', () => {
    const storedText = '{"formatVersion":3,"value":{"durationMs":5,"isEnabled":false}}';

    expect(decodeEnvelope(FORMAT, storedText)).toEqual({status: 'valid', value: {durationMs: 5, isEnabled: false}});
});

it('takes a missing optional field from the default', () => {
    expect(decodeEnvelope(FORMAT, '{"formatVersion":3,"value":{"durationMs":5}}').value.isEnabled).toBe(true);
});

it.each([
    ['{"formatVersion":1,"value":{"minutes":2}}', 120000],
    ['{"formatVersion":2,"value":{"seconds":2}}', 2000],
])('migrates %s through each later version', (storedText, expectedDurationMs) => {
    expect(decodeEnvelope(FORMAT, storedText).value.durationMs).toBe(expectedDurationMs);
});

it.each([
    [null, 'missing'],
    ['{"formatVersion":4,"value":{"durationMs":5}}', 'newerFormat'],
    ['{"formatVersion":3,"val', 'corrupt'],
    ['null', 'corrupt'],
    ['{"value":{"durationMs":5}}', 'corrupt'],
    ['{"formatVersion":0,"value":{"durationMs":5}}', 'corrupt'],
    ['{"formatVersion":3,"value":{"durationMs":"5"}}', 'corrupt'],
    ['{"formatVersion":1,"value":null}', 'corrupt'],
])('returns the default for %s, with the status %s', (storedText, status) => {
    expect(decodeEnvelope(FORMAT, storedText)).toEqual({status, value: {durationMs: 0, isEnabled: true}});
});
