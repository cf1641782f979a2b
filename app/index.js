import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { client } from './src/client';

// Storage is read while the first screen renders.
client.start();
registerRootComponent(App);
