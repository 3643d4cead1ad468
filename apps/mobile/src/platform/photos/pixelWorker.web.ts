import { findCorners, straighten } from '@bookbox/imaging';
import { expose } from 'comlink';

expose({ findCorners, straighten });
