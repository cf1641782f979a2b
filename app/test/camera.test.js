import { act, render, screen } from '@testing-library/react-native';
import { useImperativeHandle, createRef } from 'react';
import { CameraView, useCamera } from '../src/device/camera';
import { phone } from './support/visionCamera';

jest.mock('react-native-vision-camera', () => require('./support/visionCamera'));

const usual = { ...phone };
afterEach(() => {
  Object.assign(phone, usual);
  jest.useRealTimers();
});

function Probe({ ref, torch, isActive = true }) {
  const camera = useCamera(isActive);
  useImperativeHandle(ref, () => camera);
  return <CameraView camera={camera} torch={torch} />;
}

async function open(props) {
  const camera = createRef();
  render(<Probe ref={camera} {...props} />);
  await act(async () => {});
  return camera;
}

const nativeProps = () => screen.getByTestId('camera').props;

test('asks once, lights the torch only when running, and gives a photo as a file uri', async () => {
  phone.permission = 'not-determined';
  const camera = await open({ torch: true });
  expect([camera.current.status, nativeProps().torchMode]).toEqual(['starting', undefined]);
  act(() => nativeProps().onStarted());
  expect([camera.current.status, nativeProps().torchMode]).toEqual(['ready', 'on']);
  expect(await camera.current.capture()).toBe('file:///cache/photo.jpg');
});

test.each(['denied', 'not-determined'])('a refusal that leaves it %s is denied', async (after) => {
  Object.assign(phone, { permission: 'not-determined', permissionAfterAsking: after });
  const camera = await open();
  expect(camera.current.status).toBe('denied');
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a phone with no back camera says so after a short search', async () => {
  jest.useFakeTimers();
  phone.device = undefined;
  const camera = await open();
  act(() => jest.advanceTimersByTime(5000));
  expect(camera.current.status).toBe('unavailable');
});

test('the camera rests while its screen is covered', async () => {
  await open({ isActive: false });
  expect(nativeProps().isActive).toBe(false);
});
