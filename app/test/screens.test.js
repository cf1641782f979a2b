import { screen } from '@testing-library/react-native';
import { client } from '../src/client';
import { PATIENT, renderApp } from './support/renderApp';

afterAll(() => client.stop());

test('shelf', async () => {
  renderApp('ShelfTab');
  expect(await screen.findByText('Finished', {}, PATIENT)).toBeTruthy();
});
