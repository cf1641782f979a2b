import { videoSource } from '@coffee-guide/domain/hub/video';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FilePlayer } from '../src/components/video/FilePlayer';
import { VideoEmbed } from '../src/device/videoEmbed';

const mockPlayer = { play: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-constants', () => ({ expoConfig: require('../app.json').expo }));

const { embedUrl } = videoSource('https://youtu.be/abcDEF123_-');

function webView() {
  render(<VideoEmbed url={embedUrl} title="A pour" />);
  return screen.getByLabelText('A pour').props;
}

test('an embed names the app as its referrer', () => {
  const { source } = webView();
  expect(source.baseUrl).toBe('https://app.coffeeguide/');
  expect(source.html).toContain('embed/abcDEF123_-?autoplay=1&amp;playsinline=1');
  expect(source.html).toContain('referrerpolicy="strict-origin-when-cross-origin"');
});

test('the web view stays on the listed hosts, and only web links open outside', () => {
  const { source, onShouldStartLoadWithRequest, onOpenWindow } = webView();
  const loads = (url) => onShouldStartLoadWithRequest({ url, isTopFrame: true });
  expect([source.baseUrl, embedUrl].map(loads)).toEqual([true, true]);
  const elsewhere = [
    'https://example.com/',
    'https://www.youtube-nocookie.com.example.com/',
    'tel:123',
  ];
  expect(elsewhere.map(loads)).toEqual([false, false, false]);

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  for (const targetUrl of ['tel:123', 'https://example.com/'])
    onOpenWindow({ nativeEvent: { targetUrl } });
  expect(openURL.mock.calls).toEqual([['https://example.com/']]);
});

test('a media file starts playing, and a failure is passed on', () => {
  const onError = jest.fn();
  render(<FilePlayer url="https://example.com/pour.mp4" title="A pour" onError={onError} />);
  const [, onStatus] = mockPlayer.addListener.mock.calls.find(([name]) => name === 'statusChange');
  expect(mockPlayer.play).not.toHaveBeenCalled();
  for (const status of ['readyToPlay', 'loading', 'readyToPlay', 'error']) onStatus({ status });
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(onError).toHaveBeenCalledTimes(1);
});
