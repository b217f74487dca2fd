import { execFileSync } from 'node:child_process';

// V8 stops optimizing regexes in a process that has compiled many of them. A
// greedy match over megabytes then overflows its backtracking stack.
const evaluateWithoutRegexOptimization = expression => {
  const script = `
    import * as core from '@chalkbill/core';
    const createLargeText = character => character.repeat(8000000);
    console.log(JSON.stringify(${expression}));`;
  return JSON.parse(
    execFileSync(process.execPath, [
      '--no-regexp-optimization',
      '--input-type=module',
      '--eval',
      script,
    ]),
  );
};

test('a recording of 6 MB is accepted', () => {
  const isAccepted = evaluateWithoutRegexOptimization(`
    core.transcribeRequestSchema.safeParse({
      audio: { mimeType: 'audio/mp4', base64: createLargeText('A') },
    }).success`);

  expect(isAccepted).toBe(true);
});

test('a vCard is read although its photo is one line of 8 MB', () => {
  const clients = evaluateWithoutRegexOptimization(`
    core.readClients(
      ['BEGIN:VCARD', 'FN:Ana', 'PHOTO;BASE64:', createLargeText('A'), 'END:VCARD'].join('\\n'),
    ).clients`);

  expect(clients).toMatchObject([{ name: 'Ana' }]);
});

test.each([' ', "'"])('CSV rows are read around 8 MB of %j', character => {
  const clients = evaluateWithoutRegexOptimization(`
    core.readClients(
      ['Name', 'Ana', createLargeText("${character}"), 'Ben'].join('\\n'),
    ).clients`);

  expect(clients).toMatchObject([{ name: 'Ana' }, { name: 'Ben' }]);
});
