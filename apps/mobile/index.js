// Registers the handler for taps that arrive before any screen exists.
import './src/platform/notifier';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { BookBoxApp } from './src/App';

AppRegistry.registerComponent(name, () => BookBoxApp);
