import { z } from 'zod';
import { COMPASS } from '../../src/core/network/types';
import { DescriptionError, indexRows, readTable } from './table';

const text = z.string().min(1);
const optionalText = z.string().transform((value) => value || null);
const split = (separator: RegExp) =>
  z.string().transform((value) => value.split(separator).filter(Boolean));
const list = <Item extends z.ZodType<unknown, string>>(item: Item, min = 0) =>
  split(/\s*;\s*/).pipe(z.array(item).min(min));
const number = (min: number, max: number) =>
  text.transform(Number).pipe(z.number().min(min).max(max));
const wholeNumber = (min: number, max: number) => number(min, max).pipe(z.int());

const lineSchema = z.object({
  id: text,
  name: text,
  mode: z.enum(['tube', 'elizabeth', 'dlr', 'overground']),
  colour: z.string().regex(/^#[0-9A-F]{6}$/),
  directionStyle: z.enum(['compass', 'destination']),
  days: z.enum(['daily', 'weekdays']),
});

function oneOf(known: Map<string, unknown>, noun: string) {
  return z.string().refine((value) => known.has(value), {
    error: ({ input }) => `no ${noun} is called "${String(input)}"`,
  });
}

/** Reads the CSV files that describe the network. Stations are referred to by name. */
export function readDescription(folder = 'network') {
  const about = readTable(folder, 'about.csv', z.object({ date: z.iso.date() })).at(0);
  if (!about) throw new DescriptionError('network/about.csv', 'the date is missing');

  const lines = readTable(folder, 'lines.csv', lineSchema);
  const line = oneOf(
    indexRows(lines, (row) => [row.id]),
    'line',
  );

  const stations = readTable(
    folder,
    'stations.csv',
    z.object({
      id: text,
      name: text,
      zones: list(wholeNumber(1, 9)),
      lat: number(51, 52),
      lon: number(-1.1, 0.5),
      lines: list(line, 1),
      otherNames: list(text),
    }),
  );
  indexRows(stations, (row) => [row.id]);
  const stationByName = indexRows(stations, (row) => [row.name]);
  const station = oneOf(stationByName, 'station').transform((name) => stationByName.get(name)!);

  const call = z
    .string()
    .transform((value) => {
      const [name, tag = null] = value.split(/ \[|\]/);
      return { station: name, tag };
    })
    .pipe(z.object({ station, tag: text.nullable() }));
  const footpath = {
    station,
    between: split(/\s+/),
    and: split(/\s+/),
    minutes: wholeNumber(1, 20),
    kind: z.enum(['acrossPlatform', 'inside', 'street', 'acrossStreet']),
    basis: z.enum(['tfl', 'estimate']),
  };

  const services = readTable(
    folder,
    'services.csv',
    z.object({
      id: text,
      line,
      trainsPerHour: number(1, 40),
      via: list(station),
      calls: list(call, 2),
    }),
  );
  indexRows(services, (row) => [row.id]);

  return {
    date: about.date,
    lines,
    stations,
    services,
    links: readTable(
      folder,
      'links.csv',
      z.object({
        lines: list(line, 1),
        from: station,
        to: station,
        // At least 1, so that every ride can show a whole minute.
        minutes: number(1, 30).pipe(z.number().multipleOf(0.01)),
        basis: z.enum(['timetable', 'estimate']),
        passes: list(station),
      }),
    ),
    platforms: readTable(
      folder,
      'platforms.csv',
      z.object({
        station,
        lines: list(line, 1),
        direction: z.enum(COMPASS),
        platform: z
          .string()
          .regex(/^([0-9A-Z]{1,3}( or [0-9A-Z]{1,3})?)?$/, 'write "3", "2 or 4", or nothing')
          .pipe(optionalText),
        next: list(station, 1),
        tag: optionalText,
        building: optionalText,
      }),
    ),
    changes: readTable(folder, 'changes.csv', z.object(footpath)),
    walks: readTable(folder, 'walks.csv', z.object({ ...footpath, otherStation: station })),
  };
}

export type Description = ReturnType<typeof readDescription>;
export type StationRow = Description['stations'][number];
export type ServiceRow = Description['services'][number];
export type PlatformRow = Description['platforms'][number];
export type FootpathRow = Description['changes'][number];
