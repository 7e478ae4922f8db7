import uuid from 'react-native-uuid';

/** For records and writes. It draws on Math.random, so never for secrets. */
export function newId(): string {
  return uuid.v4();
}
