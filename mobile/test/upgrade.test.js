// The fixture is what release 0.1.0 stored for the example family: plans, two presets and a failed change.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readAccountRecords } from '@/store/actions/records';
import STORED from './fixtures/format-1-store.json';
import { launch, launchSignedIn, press, sees, startBackend } from './support/app';

const { accountId } = STORED['pickup/session'].data;
const storedBefore = (name) => STORED[`pickup/account/${accountId}/${name}`];

test('what 0.1.0 stored opens whole, with no backend to fetch it from again', async () => {
  await AsyncStorage.multiSet(Object.entries(STORED).map(([key, record]) => [key, JSON.stringify(record)]));
  const { bySlot, ...plans } = storedBefore('plans').data;
  expect(await readAccountRecords(accountId)).toMatchObject({
    plans: { ...plans, byDay: bySlot },
    drafts: storedBefore('drafts').data.map((draft) => ({ ...draft, sendId: expect.any(String) })),
    presets: storedBefore('presets').data,
  });

  const clock = jest.spyOn(Date, 'now').mockReturnValue(plans.fetchedAt);
  launch();
  await press(/saved plans/);
  await sees('Walker, north gate');
  await sees(/^Not changed: still Walker/);
  clock.mockRestore();
});

test('a preset that 0.1.0 saved still fills the editor and confirms', async () => {
  const backend = await startBackend();
  const session = await backend.call('parent@example.org', 'signIn', {
    email: 'parent@example.org',
    password: 'example-parent-1',
  });
  await AsyncStorage.setItem(
    `pickup/account/${session.accountId}/presets`,
    JSON.stringify(storedBefore('presets')),
  );
  const dentist = storedBefore('presets').data.find(({ name }) => name === 'Dentist');
  (await launchSignedIn()).unmount();

  launch(`/parent/change?child=c1&date=2027-03-09&preset=${dentist.id}&review=1`);
  await sees(/CD34/);
  await press(/^Confirm/);
  await sees('Done');
  const { plans } = await backend.call('parent@example.org', 'plans', {
    from: '2027-03-09',
    to: '2027-03-09',
  });
  expect(plans[0]).toMatchObject({ optionId: 'o2', earlyTime: '14:30', carNumber: 'CD34' });
});
