import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

const plan = (words: string[], input = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/plan.ts', ...words], {
    input,
    encoding: 'utf8',
  });

it('prints the options and their steps', () => {
  const { status, stdout } = plan(['brixton', '940GZZLUAGL']);
  expect(status).toBe(0);
  expect(stdout).toMatch(/^Brixton to Angel\n\nFastest.*\n {2}1\. From Brixton: Victoria line/);
});

it.each([
  [['Bank'], 'Give two stations'],
  [['Bank', 'Atlan\ntis'], 'No station found'],
  [['Bank', 'bank station'], 'Choose two different stations'],
])('refuses %j in one line', (words, message) => {
  const { status, stdout, stderr } = plan(words);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(message)]);
});

it('answers each line of standard input in JSON, bad ones too', () => {
  const { stdout } = plan(['--json'], '\ufeffBank\tGreenwich\r\nBank\nBank\tAtlantis\n');
  const [good, ...bad] = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(bad).toEqual([{ error: expect.any(String) }, { error: expect.any(String) }]);
  expect(good).toMatchObject({ from: 'HUBBAN', to: 'HUBGNW' });
  expect(good.options[0].steps[0]).toMatchObject({
    kind: 'ride',
    lineId: 'dlr',
    directionText: 'towards Lewisham',
    platformLabel: '9',
    text: expect.stringContaining('Get off at Greenwich'),
  });
});
