import { useEffect } from 'react';
import { client } from '../client';

/** Starts the client. The hooks work anywhere below it, signed in or not. */
export function DataProvider({ children }) {
  useEffect(() => {
    client.start();
  }, []);
  return children;
}
