import { v4 } from 'uuid';

export const randomId = (): string => v4();
