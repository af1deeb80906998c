import { describe, expect, it } from 'vitest';
import { LOOKUP as lookup } from '../../data/directory';
import { optionsBetween } from '../../testing/plannedTrips';
import { optionText } from '../optionText';
import { stepSentences } from '../stepText';

function plan(from: string, to: string) {
  const options = optionsBetween(from, to);
  return options.map((option) => ({
    ...option,
    card: optionText(option, options[0], lookup),
    rides: option.steps.filter((step) => step.kind === 'ride'),
    text: option.steps.flatMap((step) => stepSentences(step, lookup)).join('\n'),
  }));
}
const noChange = (from: string, to: string) =>
  plan(from, to).find(({ labels }) => labels.includes('noChange'));

const T2 = 'Heathrow Terminals 2 & 3';
const T4 = 'Heathrow Terminal 4';

describe('one line is not one train', () => {
  it.each([
    ['Goodge Street', 'Angel'],
    ['Balham', 'Waterloo'],
    ['Richmond', 'Wimbledon'],
    [T4, 'Heathrow Terminal 5'],
    ['Bank', 'West India Quay'],
  ])('%s to %s has no No change option', (from, to) => {
    expect(plan(from, to).length).toBeGreaterThan(0);
    expect(noChange(from, to)).toBeUndefined();
  });

  it('offers the lap of the Circle from Bayswater to Baker Street only as plainly slower', () => {
    expect(plan('Bayswater', 'Baker Street')[0].changes).toBe(1);
    const lap = noChange('Bayswater', 'Baker Street')!;
    expect(lap.rides[0]).toMatchObject({ lineId: 'circle', stops: 24 });
    expect(lap.card.difference).toMatch(/^3\d min slower$/);
  });

  it('rides the Heathrow loop one way only', () => {
    expect(plan(T4, T2)[0].rides).toMatchObject([{ lineId: 'piccadilly', stops: 1 }]);
    expect(noChange(T2, T4)!.rides[0].lineId).toBe('elizabeth');
    const [ride] = noChange('Hatton Cross', T2)!.rides;
    expect(ride.stops).toBe(1);
    expect(ride.otherTrains).toEqual([]);
  });

  it.each([
    ['Stratford', 'Paddington', 'elizabeth'],
    ['Brixton', "King's Cross St Pancras", 'victoria'],
  ])('%s to %s is fastest on one %s train', (from, to, lineId) => {
    expect(plan(from, to)[0]).toMatchObject({
      labels: ['fastest', 'fewestChanges', 'noChange'],
      rides: [{ lineId }],
    });
  });

  it('offers the direct District train from Mile End to South Kensington', () => {
    expect(noChange('Mile End', 'South Kensington')!.rides[0].lineId).toBe('district');
  });
});

describe('a ride names the right train', () => {
  it.each([
    ['West Finchley', 'Moorgate', 'train to Morden via Bank'],
    ['West Finchley', 'Leicester Square', 'train to Battersea Power Station via Charing Cross'],
    ['Stratford', 'Gants Hill', 'train to Hainault via Newbury Park'],
    ['Green Park', 'Stratford', 'Jubilee line\nSouthbound train'],
    ['Westminster', 'Stratford', 'Jubilee line\nEastbound train'],
    ['Camden Town', 'Bank', 'Platform 2 or 4'],
    ['Bank', 'Greenwich', 'Train towards Lewisham, heading east'],
    ['Victoria', 'Temple', 'District line or Circle line'],
    ['Oxford Circus', 'Baker Street', 'Or a train to Harrow & Wealdstone or Stonebridge Park'],
    ['Waterloo', 'Bank', 'runs on weekdays only'],
    ['Romford', 'Upminster', 'Only about 2 trains an hour'],
    ['Hayes & Harlington', 'Hanwell', 'do not stop at Hanwell'],
    ['Hackney Downs', 'London Fields', 'do not stop at London Fields'],
    ['Canary Wharf', 'Bermondsey', 'use the one for the Jubilee line'],
    ['Royal Oak', 'Edgware Road (Circle)', 'calls at Edgware Road (Circle) twice'],
  ])('%s to %s says "%s"', (from, to, words) => {
    expect(noChange(from, to)!.text).toContain(words);
  });

  it('drops the via once the train is past it', () => {
    expect(noChange('Borough', 'Oval')!.text).toContain('train to Morden\n');
  });

  it('never names a train that will not do', () => {
    expect(noChange('Liverpool Street', 'London Fields')!.text).not.toContain('Chingford');
    expect(noChange('Woolwich Arsenal', 'Canning Town')!.text).not.toContain('towards Woolwich');
    expect(noChange('Finchley Road', 'Preston Road')!.text).not.toMatch(/Amersham|Chesham/);
  });

  it('does not count skipped stations', () => {
    const [ride] = noChange('Hammersmith', 'Acton Town')!.rides;
    expect(ride).toMatchObject({ lineId: 'piccadilly', stops: 1, stopStationIds: [] });
  });
});

describe('changes and walks', () => {
  it('walks from Bank to Monument, with no penalty', () => {
    const [walk] = plan('Bank', 'Monument');
    expect(walk.card.changes).toBe('Walk');
    expect(walk.steps).toMatchObject([{ kind: 'change', walkMinutes: walk.totalMinutes }]);
  });

  it.each(['Canary Wharf', 'Abbey Wood', 'Cutty Sark'])(
    'does not leave a train to %s for the semi-fast one behind it',
    (to) => {
      for (const { text } of plan(T4, to)) expect(text).not.toContain('Change at Southall');
    },
  );

  it('still changes to a line that does overtake', () => {
    expect(plan('Acton Main Line', 'Barons Court')[0].text).toContain('to the Piccadilly line');
  });

  it('words a walk at the end as a walk', () => {
    const changes = plan('Angel', 'Monument').map(({ card }) => card.changes);
    expect(changes).toContain('1 train + walk');
  });

  it('says that the change at Hammersmith crosses the street', () => {
    expect(plan('Goldhawk Road', 'South Kensington')[0].text).toMatch(
      /Change at Hammersmith.*\nLeave the station and cross the street/,
    );
  });

  it('crosses the platform at Stockwell one way, and not the other', () => {
    expect(plan('Brixton', 'Oval')[0].text).toContain('across the platform');
    expect(plan('Brixton', 'Balham')[0].text).toContain('inside the station');
  });
});
