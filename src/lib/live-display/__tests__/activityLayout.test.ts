import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { transformFileSync, traverse } from '@babel/core';
import { beforeAll, expect, it } from 'vitest';
import { started } from '../../../core/journey/activeJourney';
import { LOOKUP } from '../../../data/directory';
import { optionsBetween } from '../../../testing/plannedTrips';
import { liveFrame } from '../../../wording/liveFrame';

// The widget extension runs the layout as a string, in expo-widgets' own runtime. So does this.
const runtime = createContext({});
beforeAll(() => {
  const folder = mkdtempSync(join(tmpdir(), 'widgets-'));
  const bundle = join(folder, 'runtime.js');
  execFileSync(
    process.execPath,
    ['node_modules/expo-widgets/scripts/build-bundle.mjs', '.', 'ios', bundle],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: 'pipe' },
  );
  runInContext(readFileSync(bundle, 'utf8'), runtime);
  rmSync(folder, { recursive: true });

  const { ast } = transformFileSync('src/lib/live-display/ios/activityLayout.tsx', {
    ast: true,
    caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
  });
  traverse(ast, {
    'StringLiteral|TemplateElement'({ node }) {
      const text = node.value.cooked ?? node.value;
      if (text.startsWith('function')) runInContext(`__expoWidgetLayout = (${text})`, runtime);
    },
  });
}, 180_000);

const frame = liveFrame(
  started(optionsBetween('Oval', 'Brixton')[0], Date.now() + 600_000),
  LOOKUP,
);

function render(sections: string[], environment = {}) {
  const tree = runtime.__expoWidgetRender({ ...frame, nextStepTarget: 'next' }, environment);
  return JSON.stringify(sections.map((section) => tree[section]));
}

it.each([
  ['the lock screen', ['banner']],
  ['the watch', ['bannerSmall']],
  ['the opened Dynamic Island', ['expandedCenter', 'expandedTrailing', 'expandedBottom']],
])('%s has the line, direction, platform, next change, timer and Next step', (_name, sections) => {
  const text = render(sections);
  for (const part of [
    'Northern line',
    'Southbound train to Morden',
    frame.platform,
    'Change at Stockwell to the Victoria line',
    `"timerInterval":{"lower":${frame.startsAt},"upper":${frame.endsAt}}`,
    '"countsDown":true',
    '"target":"next"',
    'Next step',
  ])
    expect(text).toContain(part);
});

it('the closed Dynamic Island has the line and the timer', () => {
  expect(render(['compactLeading'])).toContain('Northern line');
  for (const section of ['compactTrailing', 'minimal'])
    expect(render([section])).toContain('timerInterval');
});

it('says Arriving once the system marks it stale', () => {
  const text = render(['banner', 'bannerSmall', 'compactTrailing'], { isStale: true });
  expect(text).not.toContain('timerInterval');
  expect(text.match(/Arriving/g)).toHaveLength(3);
});
