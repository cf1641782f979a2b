// Browsers offer `crypto.randomUUID` only over HTTPS, and a home server may not have that.
export { v4 as newId } from 'uuid';
