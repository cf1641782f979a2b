import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CodeStep } from '../src/screens/Auth/CodeStep';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

test('Android’s back button leaves the code step, and not the app', () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const onBack = jest.fn();
  const { unmount } = render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <CodeStep email="ann@example.com" expiresInSec={600} onBack={onBack} />
    </SafeAreaInsetsContext>,
  );

  const handled = [...handlers].map((handler) => handler());
  expect(handled).toEqual(Platform.OS === 'android' ? [true] : []);
  expect(onBack).toHaveBeenCalledTimes(handled.length);
  unmount();
  expect(handlers.size).toBe(0);
});
