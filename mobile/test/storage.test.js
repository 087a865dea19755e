import AsyncStorage from '@react-native-async-storage/async-storage';
import { readRecord, saveRecord } from '@/services/storage.service';
import { STORE_FORMAT } from '@/services/storageMigrations.service';
import { storedRecords } from './support/settings';

const PRESETS = 'pickup/account/a1/presets';
const presets = [{ id: 'p1', name: 'Dentist', fields: {} }];

test.each([PRESETS, `${PRESETS}.copy`])('presets survive damage to %s', async (key) => {
  await saveRecord('presets', 'a1', presets);
  await AsyncStorage.setItem(key, '{"format":1,"da');
  expect(await readRecord('presets', 'a1')).toEqual(presets);
});

test.each([PRESETS, `${PRESETS}.copy`])(
  'a newer format in %s is neither used nor overwritten',
  async (key) => {
    await saveRecord('presets', 'a1', presets);
    await AsyncStorage.setItem(key, JSON.stringify({ format: STORE_FORMAT + 1, data: { later: true } }));
    const before = await storedRecords();
    expect(await readRecord('presets', 'a1')).toBeUndefined();
    await expect(saveRecord('presets', 'a1', [])).rejects.toThrow('record_not_loaded');
    expect(await storedRecords()).toEqual(before);
  },
);

test('presets that the device failed to read are not overwritten, and are there the next time', async () => {
  await saveRecord('presets', 'a1', presets);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy')).mockRejectedValueOnce(new Error('busy'));
  expect(await readRecord('presets', 'a1')).toBeUndefined();
  await expect(saveRecord('presets', 'a1', [])).rejects.toThrow('record_not_loaded');
  expect(await readRecord('presets', 'a1')).toEqual(presets);
  await saveRecord('presets', 'a1', []);
  expect(await readRecord('presets', 'a1')).toEqual([]);
});

test.each([
  ['drafts', 'a1'],
  ['settings', null],
])('on a full device, the plans make room for the %s', async (name, accountId) => {
  await saveRecord('plans', 'a1', { family: {} });
  await saveRecord('presets', 'a1', presets);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await saveRecord(name, accountId, ['kept']);
  expect(await readRecord(name, accountId)).toEqual(['kept']);
  expect(await readRecord('presets', 'a1')).toEqual(presets);
  expect(await readRecord('plans', 'a1')).toBeUndefined();
});
