import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { files } from '../src/device/files';
import { network } from '../src/device/network';

test('a picked photo is copied into the documents folder, sent as a file part and removed', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  await picked.write(new Uint8Array([1, 2, 3]));
  await files.copy(picked.uri, 'kept.jpg');
  picked.delete();

  const uri = await files.uri('kept.jpg');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  expect(await files.part('kept.jpg')).toEqual({ uri, name: 'kept.jpg', type: 'image/jpeg' });

  await files.remove('kept.jpg');
  await files.remove('kept.jpg');
  await expect(files.uri('kept.jpg')).rejects.toThrow('No kept photo');
});

test('the network is reported when it changes and when the app comes back, with no outside probe', () => {
  const onAppState = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  network.subscribe(listener);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  const [tell] = NetInfo.addEventListener.mock.lastCall;
  [null, true, false, false, true].forEach((isConnected) => tell({ isConnected }));
  ['background', 'active'].forEach((state) => onAppState.mock.lastCall[1](state));
  expect(listener.mock.calls.flat()).toEqual([false, true, true]);
});
