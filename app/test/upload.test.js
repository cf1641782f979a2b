import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { createApi } from '../src/data/api';
import { files } from '../src/device/files';

// The build that Metro gives a phone, over a stand-in for the native side of XMLHttpRequest.
jest.mock('axios', () => {
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  return jest.requireActual('axios/dist/browser/axios.cjs');
});
const mockSendRequest = jest.fn();
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: () => ({ remove() {} }),
    sendRequest: (...request) => mockSendRequest(...request),
  },
}));

test('a photo reaches the native side as a file part, which chooses the boundary', async () => {
  const api = createApi({ baseURL: 'http://127.0.0.1/api', session: () => ({ token: 'a.b.c' }) });
  const form = new PhoneFormData();
  form.append('key', 'k');
  form.append('photo', await files.part('k.jpg'));
  const [method, , url, headers, body] = await new Promise((resolve, reject) => {
    mockSendRequest.mockImplementation((...request) => resolve(request));
    api.post('/media', form, { headers: { 'Content-Type': 'multipart/form-data' } }).catch(reject);
  });

  expect([method, url]).toEqual(['POST', 'http://127.0.0.1/api/media']);
  expect(headers.authorization).toBe('Bearer a.b.c');
  expect(headers).not.toHaveProperty('content-type');
  expect(body.getParts()).toMatchObject([
    { fieldName: 'key', string: 'k' },
    {
      fieldName: 'photo',
      uri: expect.stringMatching(/^file:.*k\.jpg$/),
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});
