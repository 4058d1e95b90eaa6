import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  multiGet: jest.fn(),
  multiSet: jest.fn(),
}));

const asyncStorage = jest.mocked(AsyncStorage);
const store = createKeyValueStore();

beforeEach(() => jest.resetAllMocks());

it('returns one value per key, with null for a missing key', async () => {
  asyncStorage.multiGet.mockResolvedValue([
    ['missing', undefined],
    ['root', 'index/1'],
  ]);

  expect(await store.getValues(['missing', 'root'])).toEqual([null, 'index/1']);
});

it('does not pass an empty batch to multiSet, which would throw', async () => {
  await store.setValues([]);

  expect(asyncStorage.multiSet).not.toHaveBeenCalled();
});

it('rejects with an Error when multiSet rejects with an array', async () => {
  const error = new Error('database or disk is full');
  asyncStorage.multiSet.mockRejectedValue([error]);

  await expect(store.setValues([['root', 'index/1']])).rejects.toBe(error);
});
