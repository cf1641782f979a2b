import { useStore } from 'zustand';
import { client } from '../client';

/** False once the device or a request finds no connection, until the server answers again. */
export const useOnline = () => useStore(client.store, (state) => state.online);
