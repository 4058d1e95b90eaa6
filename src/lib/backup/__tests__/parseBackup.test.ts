import { listAllTasks } from '@/lib/tasks/taskIndex';
import {
  buildCategory,
  buildDDay,
  buildDeviceLocale,
  buildSeries,
  buildTask,
} from '@test/builders';
import backupSchema1 from '@test/fixtures/backupSchema1.json';
import specBackup from '@test/fixtures/backupSpecFieldsOnly.json';
import { VERSION_1_DATA } from '@test/fixtures/version1Data';

import { parseBackup } from '../parseBackup';

const SPEC_TEXT = JSON.stringify(specBackup, null, 2);

const parseText = (text: string) => parseBackup(text, buildDeviceLocale({ regionCode: 'DE' }));
const buildText = (overrides: object) => JSON.stringify({ ...specBackup, ...overrides });
const parseData = async (overrides: object) => (await parseText(buildText(overrides))).data;
const parseTasks = async (...tasks: object[]) => listAllTasks((await parseData({ tasks })).tasks);

describe('an accepted backup', () => {
  it('restores every field of schema version 1', async () => {
    const { data } = await parseText(JSON.stringify(backupSchema1));

    expect(data).toEqual(VERSION_1_DATA);
  });

  it("has the date and counts of a file with only the spec's fields", async () => {
    expect((await parseText(SPEC_TEXT)).summary).toEqual({
      createdAt: '2027-01-09T12:30:00.000Z',
      taskCount: 5,
      seriesCount: 2,
      categoryCount: 2,
      ddayCount: 1,
    });
  });

  it('gets defaults for the fields that the spec lacks', async () => {
    const { data } = await parseText(SPEC_TEXT);

    expect(listAllTasks(data.tasks)[0]).toMatchObject({ reminderOffsetMin: null });
    expect(data.series[0]).toMatchObject({
      note: '',
      intervalCount: 1,
      weekdays: [],
      calendarSystem: 'gregorian',
    });
    expect(data.settings).toMatchObject({ theme: 'system', handwritingOn: true });
  });

  it.each([
    ['a byte-order mark', `\uFEFF${SPEC_TEXT}`],
    ['CRLF line endings', SPEC_TEXT.replaceAll('\n', '\r\n')],
    ['CR line endings', SPEC_TEXT.replaceAll('\n', '\r')],
    ['tab indentation', JSON.stringify(specBackup, null, '\t')],
    ['no indentation', JSON.stringify(specBackup)],
    ['unknown fields', SPEC_TEXT.replaceAll('{', '{"unknownField": [1],')],
    ['omitted null fields', JSON.stringify(specBackup, (_, value) => value ?? undefined)],
    ['UTC timestamps', SPEC_TEXT.replaceAll('T09:00:00+09:00', 'T00:00:00.000Z')],
    ['offsets without a colon', SPEC_TEXT.replaceAll('+09:00', '+0900')],
    ['a space in timestamps', SPEC_TEXT.replaceAll('T09:', ' 09:')],
    ['a padded lowercase country', SPEC_TEXT.replace('"US"', '" us "')],
    ['no milliseconds', SPEC_TEXT.replaceAll('.000Z', 'Z')],
    ['microseconds', SPEC_TEXT.replaceAll('.000Z', '.000000Z')],
    [
      'passcode fields',
      buildText({ settings: { ...specBackup.settings, passcodeHash: 'a', passcodeSalt: 'b' } }),
    ],
    [
      'device-local settings',
      buildText({ settings: { ...specBackup.settings, showTitlesWhenLocked: true } }),
    ],
  ])('gives the same result with %s', async (_, text) => {
    expect(await parseText(text)).toEqual(await parseText(SPEC_TEXT));
  });
});

describe('normalization', () => {
  it('sets an unknown categoryId to null', async () => {
    const data = await parseData({ categories: [] });

    const records = [...listAllTasks(data.tasks), ...data.series];
    expect(new Set(records.map((record) => record.categoryId))).toEqual(new Set([null]));
  });

  it.each([
    ['an unknown series', { seriesId: 'unknown', date: '2027-01-11' }],
    ['a date that the rule does not produce', { seriesId: 's1', date: '2027-01-12' }],
    ['an exception date', { seriesId: 's1', date: '2027-01-18' }],
  ])('makes a plain task of an occurrence with %s', async (_, fields) => {
    expect(await parseTasks(buildTask(fields))).toMatchObject([{ seriesId: null }]);
  });

  it('makes a plain task of a second stored occurrence on one date', async () => {
    const tasks = await parseTasks(buildTask({ seriesId: 's1' }), buildTask({ seriesId: 's1' }));

    expect(tasks.map((task) => task.seriesId)).toEqual(['s1', null]);
  });

  it('clears doneAt on an open task', async () => {
    const task = buildTask({ done: false, doneAt: '2027-01-01T00:00:00Z' });

    expect(await parseTasks(task)).toMatchObject([{ doneAt: null }]);
  });

  it.each([
    [' Milk\r\n', 'Milk'],
    [`${'a'.repeat(199)}👨‍👩‍👧b`, `${'a'.repeat(199)}👨‍👩‍👧`],
  ])('trims title %# and truncates it to 200 graphemes', async (title, expectedTitle) => {
    expect(await parseTasks(buildTask({ title }))).toMatchObject([{ title: expectedTitle }]);
  });

  it('changes a task id that has the form of an occurrence key', async () => {
    const task = buildTask({ id: 's1@2027-01-11', seriesId: 's1' });
    expect(await parseTasks(task)).toMatchObject([{ id: 's1_2027-01-11' }]);
  });

  it('lowers a sortOrder that has no safe successor', async () => {
    const task = buildTask({ sortOrder: Number.MAX_SAFE_INTEGER });
    expect(await parseTasks(task)).toMatchObject([{ sortOrder: 2 ** 51 }]);
  });

  it('keeps a note above the length limit whole', async () => {
    const [task] = await parseTasks(buildTask({ note: 'a'.repeat(10_001) }));

    expect(task?.note).toHaveLength(10_001);
  });

  it('orders categories by sortOrder', async () => {
    const { categories } = await parseData({ categories: [...specBackup.categories].reverse() });

    expect(categories.map((category) => category.name)).toEqual(['Work', 'Home']);
  });

  it('numbers category names that differ only in case', async () => {
    const { categories } = await parseData({
      categories: ['Work', 'work', 'WORK'].map((name) => buildCategory({ name })),
    });

    expect(categories.map((category) => category.name)).toEqual(['Work', 'work 2', 'WORK 3']);
  });

  it.each(['#ffaa00', '#fa0', 'FFAA00'])('writes the color %s as #FFAA00', async (colour) => {
    const { categories } = await parseData({ categories: [buildCategory({ colour })] });

    expect(categories).toMatchObject([{ colour: '#FFAA00' }]);
  });

  it('clamps an end date after 2100', async () => {
    const { series } = await parseData({ series: [buildSeries({ until: '9999-12-31' })] });

    expect(series).toMatchObject([{ until: '2100-12-31' }]);
  });

  it('drops an exception outside the supported years', async () => {
    const exceptions = ['0001-01-01', '2027-01-18', '9999-12-31'];
    const { series } = await parseData({ series: [buildSeries({ exceptions })] });
    expect(series).toMatchObject([{ exceptions: ['2027-01-18'] }]);
  });

  it('resets options that the rule does not use', async () => {
    const { series } = await parseData({
      series: [buildSeries({ rule: 'monthly', weekdays: [1], calendarSystem: 'korean' })],
    });

    expect(series).toMatchObject([{ weekdays: [], calendarSystem: 'gregorian' }]);
  });

  it('uses the default for an unknown language, font or country', async () => {
    const { settings } = await parseData({
      settings: { language: 'tlh', fontId: 11, country: 'ZZ' },
    });

    expect(settings).toMatchObject({ language: 'system', fontId: 1, country: 'DE' });
  });

  it('maps a regional language tag to a supported language', async () => {
    const { settings } = await parseData({ settings: { language: 'zh_TW' } });

    expect(settings.language).toBe('zh-Hant');
  });
});

describe('a refused backup', () => {
  const buildTaskText = (fields: object) => buildText({ tasks: [{ ...buildTask(), ...fields }] });
  const buildDuplicates = (buildRecord: (fields: { id: string }) => object) => [
    buildRecord({ id: 'a' }),
    buildRecord({ id: 'a' }),
  ];

  it.each([
    ['notBackup', 'an empty file', ''],
    ['notBackup', 'plain text', 'Milk, eggs, bread'],
    ['notBackup', 'JSON null', 'null'],
    ['notBackup', 'other JSON', '{"name": "package"}'],
    ['newerVersion', 'schemaVersion 2', '{"schemaVersion": 2}'],
    ['damaged', 'schemaVersion 0', buildText({ schemaVersion: 0 })],
    ['damaged', 'schemaVersion null', buildText({ schemaVersion: null })],
    ['damaged', 'a truncated file', SPEC_TEXT.slice(0, 500)],
    ['damaged', 'a missing list', buildText({ tasks: undefined })],
    ['damaged', 'an impossible date', buildTaskText({ date: '2027-02-29' })],
    ['damaged', 'a date before 1900', buildTaskText({ date: '1899-12-31' })],
    ['damaged', 'an impossible time', buildTaskText({ time: '24:00' })],
    ['damaged', 'an impossible timestamp', buildText({ createdAt: '2027-02-30T00:00:00Z' })],
    [
      'damaged',
      'a timestamp in the year 10000',
      buildText({ createdAt: '9999-12-31T23:00:00-05:00' }),
    ],
    ['damaged', 'a blank title', buildTaskText({ title: ' ' })],
    ['damaged', 'a wrong type', buildTaskText({ done: 'false' })],
    ['damaged', 'an unknown reminder offset', buildTaskText({ reminderOffsetMin: -5 })],
    ['damaged', 'an interval of 0', buildText({ series: [buildSeries({ intervalCount: 0 })] })],
    ['damaged', 'duplicate task ids', buildText({ tasks: buildDuplicates(buildTask) })],
    ['damaged', 'duplicate series ids', buildText({ series: buildDuplicates(buildSeries) })],
    [
      'damaged',
      'duplicate category ids',
      buildText({ categories: buildDuplicates(buildCategory) }),
    ],
    ['damaged', 'duplicate counter ids', buildText({ ddays: buildDuplicates(buildDDay) })],
  ])('is %s for %s', async (refusal, _, text) => {
    await expect(parseText(text)).rejects.toMatchObject({ refusal });
  });

  it('is tooLarge for more than 64 MB of UTF-8', async () => {
    await expect(parseText('우'.repeat(23_000_000))).rejects.toMatchObject({ refusal: 'tooLarge' });
  });
});
