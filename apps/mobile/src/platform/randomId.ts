import 'react-native-get-random-values';

export { v4 as randomId } from 'uuid';
