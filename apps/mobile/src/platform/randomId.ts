import 'react-native-get-random-values';
import { v4 } from 'uuid';

const ID_BYTES = 16;
/** An import needs thousands of ids, and each request for random bytes goes to the system. */
const IDS_AT_ONCE = 256;

let unused = new Uint8Array(0);

export function randomId(): string {
  if (unused.length === 0) unused = crypto.getRandomValues(new Uint8Array(ID_BYTES * IDS_AT_ONCE));
  const random = unused.subarray(0, ID_BYTES);
  unused = unused.subarray(ID_BYTES);
  return v4({ random });
}
