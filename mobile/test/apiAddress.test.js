import axios from 'axios';
import { call } from '@/services/api.service';
import { apiAddress } from '@/services/apiAddress.service';

const configured = process.env.EXPO_PUBLIC_API_URL ?? '';

function releaseWith(address) {
  global.__DEV__ = false;
  process.env.EXPO_PUBLIC_API_URL = address;
}

afterEach(() => {
  global.__DEV__ = true;
  process.env.EXPO_PUBLIC_API_URL = configured;
});

test.each([
  ['https://pickup.example.org', 'https://pickup.example.org/api'],
  [' https://pickup.example.org/api/ ', 'https://pickup.example.org/api'],
  ['http://localhost:3000', 'http://localhost:3000/api'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000/api'],
  ['http://[::1]:3000', 'http://[::1]:3000/api'],
  ['http://pickup.example.org', null],
  ['http://192.0.2.10:3000', null],
  ['http://localhost.example.org', null],
  ['http://127.0.0.1:3000@example.org', null],
  ['pickup.example.org', null],
  ['', null],
])('a release build reads "%s" as %s', (address, expected) => {
  releaseWith(address);
  expect(apiAddress()).toBe(expected);
});

test('with a refused address, the password is not sent', async () => {
  const request = jest.spyOn(axios.Axios.prototype, '_request').mockResolvedValue({ status: 204 });
  releaseWith('http://pickup.example.org');
  await expect(call('signIn', { email: 'parent@example.org', password: 'secret' })).rejects.toMatchObject({
    code: 'insecure_backend',
  });
  expect(request).not.toHaveBeenCalled();
});
